interface Props {
  /** Called with the text of each code that comes into view. */
  onCode(text: string): void;
  /** False while a code is being dealt with. */
  active: boolean;
}

export const CodeScanner = (_: Props) => null;
