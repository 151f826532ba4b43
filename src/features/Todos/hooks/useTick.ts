import { useRef } from "react";
import type { Todo } from "@/core/sections/todo";
import { setStatus } from "@/features/Todos/services/store";

const DOUBLE_TAP_MS = 500;
const DOUBLE_TAP_PIXELS = 32;

/**
 * Ticks or unticks a to-do, for a tap at height `y` or for a key. The row moves
 * away at once, so the second tap of a pair, which lands on the next, is dropped.
 */
export const useTick = () => {
  const last = useRef({ time: -Infinity, y: 0 });
  return ({ id, status }: Todo, y = 0): void => {
    const time = performance.now();
    const isSecondTap =
      time - last.current.time < DOUBLE_TAP_MS &&
      Math.abs(y - last.current.y) < DOUBLE_TAP_PIXELS;
    if (isSecondTap && y > 0) return;
    last.current = { time, y };
    void setStatus(id, status === "done" ? "open" : "done");
  };
};
