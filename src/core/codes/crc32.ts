/* eslint-disable no-bitwise */
const TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) {
    crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
  }
  return crc;
});

/** zlib's CRC-32 of ASCII text, carried on from `previous`. A whole backup goes through it, and a hash would be too slow on Hermes. */
export function crc32(text: string, previous = 0): number {
  let crc = ~previous;
  for (let index = 0; index < text.length; index++) {
    crc = (crc >>> 8) ^ TABLE[(crc ^ text.charCodeAt(index)) & 0xff]!;
  }
  return ~crc >>> 0;
}
