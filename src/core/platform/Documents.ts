import type { Parsed } from "../../models/Parsed";

export interface OutgoingDocument {
  name: string;
  mimeType: string;
  /** ASCII text, in pieces small enough to write without holding up the screen. */
  parts: readonly string[];
}

/** The system's file sheet, which reaches the user's cloud drives. */
export interface Documents {
  /** True once the file is written, false when the user closed the sheet. Rejects when it could not be written. */
  save(file: OutgoingDocument): Promise<boolean>;
  /** The text of a file that the user picks. Rejects when it could not be read. */
  open(maxBytes: number): Promise<Parsed<string, "cancelled" | "tooLarge">>;
}
