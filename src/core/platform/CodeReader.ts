import type { ComponentType } from "react";

export type CameraProblem = "denied" | "missing" | "failed";

/** Both callbacks must keep their identity, or the camera starts again. */
export interface ViewfinderProps {
  /** False while the screen is covered, which turns the camera off. */
  running: boolean;
  /** Called for every frame in which a code can be read. */
  onRead(text: string): void;
  onProblem(problem: CameraProblem): void;
}

export interface CodeReader {
  /** Asks for the camera, and fills its parent with the picture. */
  Viewfinder: ComponentType<ViewfinderProps>;
  /** Null in a browser, whose settings a page cannot open. */
  openSettings: (() => Promise<void>) | null;
  /** Lets the user pick an image, and resolves to the codes in it, or to null if none was picked. Null on a phone. */
  readPicture: (() => Promise<string[] | null>) | null;
}
