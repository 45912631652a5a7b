import { atom } from "jotai";
import type { ReactElement } from "react";

/** What the engine needs mounted while it runs: a WebView on a phone, and nothing in a browser. */
export const engineViewAtom = atom<ReactElement | null>(null);

/** The engine's 2 MB of code are read only when an analysis starts. */
export const loadEngineAtom = atom(null, async (_, set) => {
  const { createEngineLauncher } = await import("../core/platform/engine");
  return createEngineLauncher((view) => set(engineViewAtom, view));
});
