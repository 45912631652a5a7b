// Runs after every install: each module in ./generate turns installed packages into one file of src/generated.
import { mkdirSync, readdirSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";

const output = join(__dirname, "../src/generated");

async function main() {
  mkdirSync(output, { recursive: true });
  for (const file of readdirSync(join(__dirname, "generate"))) {
    const generator: { generate(): unknown } = await import(
      `./generate/${file}`
    );
    const target = join(output, `${basename(file, ".ts")}.json`);
    writeFileSync(target, JSON.stringify(await generator.generate()));
  }
}

void main();
