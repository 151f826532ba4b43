import { useEffect, useId } from "react";
import { create } from "zustand";

type Screen = { key: string; name: string };
/** A sheet or dialog. With a `home`, it shows only over that screen. */
type Layer = { id: string; home?: Screen };
type Layers = { layers: Layer[]; front?: Screen };

const useLayers = create<Layers>(() => ({ layers: [] }));

const waitingLayers = ({ layers, front }: Layers) =>
  layers.filter(({ home }) => home && home.key !== front?.key);

export const noteFrontScreen = (front: Screen | undefined): void =>
  useLayers.setState({ front });

/** Has what is open wait, unseen and unchanged, while the app is away from `front`. */
export const leaveLayersOn = (front: Screen | undefined): void =>
  useLayers.setState(({ layers }) => ({
    front,
    layers: layers.map((layer) => ({ home: front, ...layer })),
  }));

/** How many layers wait, and the name of the screen that the last waits on. */
export const useWaitingLayers = () => ({
  count: useLayers((state) => waitingLayers(state).length),
  screen: useLayers((state) => waitingLayers(state).pop()?.home?.name),
});

/** Counts the caller as a layer if it `isLayer`, and gives whether it waits. */
export const useIsWaiting = (isLayer: boolean): boolean => {
  const id = useId();
  useEffect(() => {
    if (!isLayer) return undefined;
    useLayers.setState(({ layers }) => ({ layers: [...layers, { id }] }));
    return () =>
      useLayers.setState(({ layers }) => ({
        layers: layers.filter((layer) => layer.id !== id),
      }));
  }, [id, isLayer]);
  return useLayers((state) =>
    waitingLayers(state).some((layer) => layer.id === id),
  );
};
