export type Vibration = "press" | "behind" | "lowTime" | "flag";
export type Tone = "click" | "warning";

export interface Feedback {
  vibrate(kind: Vibration): void;
  /** Loads the tones, so that the first one is not late. */
  prepareTones(): void;
  play(tone: Tone): void;
}

export interface WakeLock {
  hold(): void;
  release(): void;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface ShareSheet {
  /** False when the user closed the sheet. Rejects when the file could not be handed over. */
  shareFile(file: OutgoingFile): Promise<boolean>;
  shareLink(url: string): Promise<boolean>;
}

export interface Device {
  /** Whole milliseconds on a clock that a change of the system time does not move. */
  now(): number;
  isOnline(): Promise<boolean>;
  feedback: Feedback;
  wakeLock: WakeLock;
  shareSheet: ShareSheet;
}
