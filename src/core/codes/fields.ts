import { type BitReader, type BitWriter, widthFor } from "./bits";

/** One value's place in a bit stream, so that a layout is declared once for writing and reading. */
export interface Field<Value> {
  write(bits: BitWriter, value: Value): void;
  read(bits: BitReader): Value;
}

export const whole = (order: number): Field<number> => ({
  write: (bits, value) => bits.number(value, order),
  read: (bits) => bits.number(order),
});

/** 0, -1, 1, -2, 2 and so on are written as 0, 1, 2, 3, 4. */
export const signed: Field<number> = {
  write: (bits, value) =>
    bits.number(value < 0 ? -2 * value - 1 : 2 * value, 0),
  read(bits) {
    const folded = bits.number(0);
    return folded % 2 === 1 ? -(folded + 1) / 2 : folded / 2;
  },
};

/** The value's index in `choices`. */
export const oneOf = <const Value>(
  choices: readonly Value[],
): Field<Value> => ({
  write: (bits, value) =>
    bits.fixed(choices.indexOf(value), widthFor(choices.length)),
  read(bits) {
    const index = bits.fixed(widthFor(choices.length));
    if (index >= choices.length) throw new RangeError("No such choice");
    return choices[index] as Value;
  },
});

export const flag = oneOf<boolean>([false, true]);

export const optional = <Value>(field: Field<Value>): Field<Value | null> => ({
  write(bits, value) {
    flag.write(bits, value !== null);
    if (value !== null) field.write(bits, value);
  },
  read: (bits) => (flag.read(bits) ? field.read(bits) : null),
});

/** Its length, then each UTF-16 unit: 8 bits for ASCII. */
export const text: Field<string> = {
  write(bits, value) {
    bits.number(value.length, 3);
    for (const unit of value.split("")) bits.number(unit.charCodeAt(0), 7);
  },
  read(bits) {
    let value = "";
    for (let left = bits.number(3); left > 0; left--) {
      value += String.fromCharCode(bits.number(7));
    }
    return value;
  },
};

export const uuid: Field<string> = {
  write(bits, value) {
    for (const digit of value.replace(/-/g, "")) {
      bits.fixed(parseInt(digit, 16), 4);
    }
  },
  read: (bits) =>
    "xxxxxxxx-xxxx-xxxx-xxxx-xxxxxxxxxxxx".replace(/x/g, () =>
      bits.fixed(4).toString(16),
    ),
};

/** The fields one after another, in the order of their keys. */
export function record<Value extends object>(layout: {
  [Key in keyof Value]: Field<Value[Key]>;
}): Field<Value> {
  const keys = Object.keys(layout) as (keyof Value)[];
  return {
    write(bits, value) {
      for (const key of keys) layout[key].write(bits, value[key]);
    },
    read: (bits) =>
      Object.fromEntries(
        keys.map((key) => [key, layout[key].read(bits)]),
      ) as Value,
  };
}
