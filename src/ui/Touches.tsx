import {
  cloneElement,
  createContext,
  memo,
  type ReactElement,
  type RefAttributes,
  type RefObject,
  useContext,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import type { ViewProps } from "react-native";
import {
  GestureDetector,
  type GestureTouchEvent,
  usePanGesture,
} from "react-native-gesture-handler";

import { stopGhostClicks } from "../core/platform/ghostClicks";

/** A finger, in the view's own coordinates even when the view is turned. */
export interface Finger {
  id: number;
  x: number;
  y: number;
}

interface Handlers {
  onDown?(finger: Finger): void;
  onMove?(finger: Finger): void;
  onUp?(finger: Finger): void;
  onCancel?(finger: Finger): void;
}

interface Props extends Handlers {
  children: ReactElement<ViewProps & RefAttributes<unknown>>;
  /** Lets a vertical drag scroll the list that the view is in. */
  scrolls?: boolean;
}

const Child = createContext<ReactElement | null>(null);
const Slot = () => useContext(Child);

// The child arrives by context, so that a change to it does not run gesture-handler's many hooks again.
const Detector = memo(
  ({
    handlers,
    scrolls,
  }: {
    handlers: RefObject<Handlers>;
    scrolls: boolean;
  }) => {
    const relay = (name: keyof Handlers) => (event: GestureTouchEvent) => {
      for (const finger of event.changedTouches) {
        handlers.current[name]?.(finger);
      }
    };
    const config = {
      manualActivation: true,
      disableReanimated: true,
      onTouchesDown: relay("onDown"),
      onTouchesMove: relay("onMove"),
      onTouchesUp: relay("onUp"),
      onTouchesCancel: relay("onCancel"),
    };
    return (
      <GestureDetector
        gesture={usePanGesture(useState(config)[0])}
        touchAction={scrolls ? "pan-y" : "none"}
      >
        <Slot />
      </GestureDetector>
    );
  },
);

/**
 * Reports every finger on its child. The gesture never activates, so it cancels no other:
 * two players can touch the screen at once, which React Native's single responder does not allow.
 */
export function Touches({ children, scrolls = false, ...handlers }: Props) {
  const latest = useRef<Handlers>(handlers);
  useLayoutEffect(() => {
    latest.current = handlers;
  });
  return (
    <Child
      value={cloneElement(children, {
        ref: stopGhostClicks,
        collapsable: false,
      })}
    >
      <Detector handlers={latest} scrolls={scrolls} />
    </Child>
  );
}

const ACTIVATE = [{ name: "activate" }];

/** What makes a view under `Touches` a button for screen readers. gesture-handler turns Enter into a touch by itself. */
export const asButton = (label: string, activate: () => void): ViewProps => ({
  accessible: true,
  role: "button",
  "aria-label": label,
  accessibilityActions: ACTIVATE,
  onAccessibilityAction: activate,
});
