import type { Language } from "../../models/Settings";

export interface Speaker {
  /**
   * Takes the place of whatever is being said. Resolves when the sentence is over or cut short, and
   * at once when the device has no voice for the language. Never rejects.
   */
  say(text: string, language: Language): Promise<void>;
  hush(): void;
}
