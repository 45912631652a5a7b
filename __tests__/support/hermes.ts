import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { transformSync } from "@babel/core";

const VM = `node_modules/hermes-engine-cli/${process.platform === "darwin" ? "osx" : "linux64"}-bin/hermes`;

/** This VM is older than the one in React Native, which has these already. */
const CATCH_UP = `Object.defineProperty(Array.prototype, "at", { value: function (i) { return this[i < 0 ? this.length + i : i]; } });`;

/** Bundles `entry`, passes it through React Native's Babel preset, and returns the JSON that it prints on the Hermes VM. */
export function runOnHermes<Output>(
  entry: string,
  globals: Record<string, unknown> = {},
): Output {
  const bundle = execFileSync(
    "node_modules/.bin/esbuild",
    [
      entry,
      "--bundle",
      "--target=es2020",
      "--platform=neutral",
      "--format=iife",
      "--main-fields=module,main",
    ],
    {
      encoding: "utf8",
      maxBuffer: 2 ** 26,
    },
  );
  const compiled = transformSync(bundle, {
    filename: "bundle.js",
    configFile: false,
    compact: true,
    envName: "production",
    presets: [
      [
        "module:@react-native/babel-preset",
        { enableBabelRuntime: false, unstable_transformProfile: "default" },
      ],
    ],
  });
  const declarations = Object.entries(globals).map(
    ([name, value]) => `var ${name} = ${JSON.stringify(value)};`,
  );
  const folder = mkdtempSync(join(tmpdir(), "hermes-"));
  try {
    const file = join(folder, "main.js");
    writeFileSync(file, [CATCH_UP, ...declarations, compiled?.code].join("\n"));
    return JSON.parse(
      execFileSync(VM, ["-O", "-w", file], {
        encoding: "utf8",
        maxBuffer: 2 ** 26,
      }),
    );
  } finally {
    rmSync(folder, { recursive: true });
  }
}
