/** RFC 4648's base 32, which a QR code holds in its compact alphanumeric mode. */
const ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZ234567";
const LETTER_BITS = 5;
const WIDEST_NUMBER = 48;

const binary = (value: number, width: number) =>
  width === 0 ? "" : value.toString(2).padStart(width, "0");

/** The bits needed to tell `choices` things apart. */
export const widthFor = (choices: number): number =>
  32 - Math.clz32(choices - 1);

export class BitWriter {
  constructor(private bits = "") {}

  copy(): BitWriter {
    return new BitWriter(this.bits);
  }

  fixed(value: number, width: number) {
    this.bits += binary(value, width);
  }

  /** Exp-Golomb: values below `2 ** order` take `order + 1` bits, and each doubling two more. */
  number(value: number, order: number) {
    const digits = (value + 2 ** order).toString(2);
    this.bits += "0".repeat(digits.length - order - 1) + digits;
  }

  toString(): string {
    return this.bits.replace(/.{1,5}/g, (group) =>
      ALPHABET.charAt(parseInt(group.padEnd(LETTER_BITS, "0"), 2)),
    );
  }
}

/** Throws a RangeError where the text does not hold what is asked for. */
export class BitReader {
  private readonly bits: string;
  private at = 0;

  constructor(text: string) {
    if (!/^[A-Z2-7]*$/.test(text)) throw new RangeError("Not base 32");
    this.bits = text.replace(/./g, (letter) =>
      binary(ALPHABET.indexOf(letter), LETTER_BITS),
    );
  }

  fixed(width: number): number {
    const start = this.at;
    this.at += width;
    if (this.at > this.bits.length) throw new RangeError("Cut short");
    return width === 0 ? 0 : parseInt(this.bits.slice(start, this.at), 2);
  }

  number(order: number): number {
    let width = order;
    while (this.fixed(1) === 0) width++;
    if (width > WIDEST_NUMBER) throw new RangeError("Number too large");
    return 2 ** width + this.fixed(width) - 2 ** order;
  }
}
