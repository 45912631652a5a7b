// Writes the clock's two sounds to assets/sounds. Run with `pnpm tsx scripts/assets/tones.ts`.
import { writeFileSync } from "node:fs";
import { join } from "node:path";

const RATE = 22_050;

function wav(seconds: number, wave: (time: number) => number): Buffer {
  const samples = Int16Array.from({ length: seconds * RATE }, (_, index) =>
    Math.round(wave(index / RATE) * 24_000),
  );
  const header = Buffer.alloc(44);
  header.write("RIFF");
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write("WAVEfmt ", 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // mono
  header.writeUInt32LE(RATE, 24);
  header.writeUInt32LE(RATE * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write("data", 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

const struck = (hertz: number, decay: number, time: number) =>
  Math.sin(2 * Math.PI * hertz * time) * Math.exp(-decay * time);

const tones = {
  clock_click: wav(0.06, (time) => struck(1400, 110, time)),
  clock_warning: wav(0.4, (time) => struck(880, 22, time % 0.2)),
};
for (const [name, bytes] of Object.entries(tones)) {
  writeFileSync(join(__dirname, `../../assets/sounds/${name}.wav`), bytes);
}
