/** Each is one stop for Tab, and the arrows move inside it. */
const GROUP =
  '[role="list"], [role="radiogroup"], [role="group"], [role="tablist"]';
/** react-native-web lets Space press only buttons. */
const CHOICE = '[role="radio"], [role="checkbox"], [role="tab"]';
const CHOSEN = '[role="radio"][aria-checked="true"], [aria-selected="true"]';
const ROW = '[role="listitem"]';

const ARROWS: Record<string, { x: number; y: number } | undefined> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};

const controlsIn = (group: Element) => [
  ...group.querySelectorAll<HTMLElement>(`[role="button"], ${CHOICE}`),
];

const centreOf = (element: Element) => {
  const { left, top, width, height } = element.getBoundingClientRect();
  return { x: left + width / 2, y: top + height / 2 };
};

const nearest = (controls: HTMLElement[], distance: (to: Element) => number) =>
  controls
    .map((control) => ({ control, away: distance(control) }))
    .filter(({ away }) => away < Infinity)
    .sort((a, b) => a.away - b.away)[0]?.control;

/** Rows are recycled, so their place on screen orders them, not the document. */
const rowBeside = (from: Element, list: Element, step: DOMPointInit) => {
  const start = centreOf(from);
  return nearest(controlsIn(list), (to) => {
    const end = centreOf(to);
    const [x, y] = [end.x - start.x, end.y - start.y];
    const ahead = x * (step.x ?? 0) + y * (step.y ?? 0);
    const aside = Math.abs(step.x ? y : x);
    const isOnTheWay = ahead > 8 && (!step.x || aside < 8);
    return isOnTheWay ? ahead + aside : Infinity;
  });
};

const firstRowInView = (list: Element) => {
  const { left, top } = list.getBoundingClientRect();
  return nearest(controlsIn(list), (to) => {
    const { x, y } = centreOf(to);
    return y < top ? Infinity : (y - top) * 1000 + x - left;
  });
};

const isList = (group: Element) => group.role === "list";

const handleArrow = (event: KeyboardEvent, from: HTMLElement) => {
  const step = ARROWS[event.key];
  const group = from.closest(GROUP);
  if (!step || !group) return;
  event.preventDefault();
  const controls = controlsIn(group);
  const next = isList(group)
    ? rowBeside(from, group, step)
    : controls[controls.indexOf(from) + step.x + step.y];
  next?.focus({ preventScroll: true });
  next?.scrollIntoView({ block: "nearest", inline: "nearest" });
};

const handleTab = ({ shiftKey }: KeyboardEvent, from: HTMLElement) => {
  const left = from.closest(GROUP);
  const row = from.closest(ROW);
  const end = shiftKey ? 0 : -1;
  if (row && controlsIn(row).at(end) !== from) return;
  // The browser moves on from the group's end, and so out of it.
  if (left) controlsIn(left).at(end)?.focus({ preventScroll: true });
  const handleArrival = () => {
    const group = document.activeElement?.closest(GROUP);
    if (!group || group === left) return;
    const stop = isList(group)
      ? firstRowInView(group)
      : (group.querySelector<HTMLElement>(CHOSEN) ?? controlsIn(group)[0]);
    stop?.focus();
  };
  document.addEventListener("focusin", handleArrival, { once: true });
  setTimeout(() => document.removeEventListener("focusin", handleArrival));
};

/** Starts to give lists, pills and tabs the keys that a browser's own have. */
export const watchKeys = (): void =>
  document.addEventListener(
    "keydown",
    (event) => {
      const { target, key, altKey, ctrlKey, metaKey } = event;
      if (!(target instanceof HTMLElement) || altKey || ctrlKey || metaKey)
        return;
      if (key === "Tab") handleTab(event, target);
      else if (key === " " && target.matches(CHOICE)) {
        event.preventDefault();
        if (!event.repeat) target.click();
      } else handleArrow(event, target);
    },
    true,
  );
