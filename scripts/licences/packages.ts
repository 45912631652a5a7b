import { existsSync, readdirSync, readFileSync } from "node:fs";
import { dirname, join } from "node:path";

import type { Licence } from "../../src/models/Licence";

export const ROOT = join(__dirname, "../..");

/** The server's packages and the build tools. Anything else is credited, since a credit too many harms nobody. */
const NOT_SHIPPED = [
  /^(@fastify\/|@electric-sql\/|(fastify|drizzle-orm|pg)$)/,
  /^(@babel\/(?!runtime$)|@types\/|@jridgewell\/)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(flow-parser|hermes-compiler|metro-source-map|tinyglobby|ws|yargs)$/,
  /^(follow-redirects|form-data|https-proxy-agent)$/,
];

interface Manifest {
  name: string;
  version: string;
  license?: string;
  licenses?: { type: string }[];
  dependencies?: Record<string, string>;
}

const manifestIn = (folder: string): Manifest =>
  JSON.parse(readFileSync(join(folder, "package.json"), "utf8"));

/** As Node looks for it. `require.resolve` cannot, where a package does not export its manifest. */
function folderOf(name: string, from: string): string {
  const folder = join(from, "node_modules", name);
  if (existsSync(folder)) return folder;
  if (from === ROOT) throw new Error(`${name} is not installed`);
  return folderOf(name, dirname(from));
}

/** Licence files are wrapped for a terminal, and a phone wraps them again. */
export const paragraphsIn = (file: string): string[] =>
  readFileSync(file, "utf8")
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .filter(Boolean);

function licenceIn(folder: string): Licence {
  const { name, version, license, licenses } = manifestIn(folder);
  return {
    name,
    role: null,
    version,
    licence: license ?? licenses?.map(({ type }) => type).join(" OR ") ?? "",
    source: `https://www.npmjs.com/package/${name}/v/${version}`,
    paragraphs: readdirSync(folder)
      .filter((file) =>
        /^(licen[cs]e|copying|notice)(?!.*\.[jt]s$)/i.test(file),
      )
      .sort()
      .flatMap((file) => paragraphsIn(join(folder, file))),
  };
}

/** The app's dependencies and theirs, by name, each version once. */
export function shippedPackages(): Licence[] {
  // Babel's helpers are compiled into the app, though nothing imports them by name.
  const folders = new Set([ROOT, folderOf("@babel/runtime", ROOT)]);
  for (const folder of folders) {
    for (const name of Object.keys(manifestIn(folder).dependencies ?? {})) {
      if (!NOT_SHIPPED.some((pattern) => pattern.test(name))) {
        folders.add(folderOf(name, folder));
      }
    }
  }
  folders.delete(ROOT);
  const bySource = new Map(
    Array.from(folders, licenceIn).map((entry) => [entry.source, entry]),
  );
  return Array.from(bySource.values()).sort((a, b) =>
    a.name.localeCompare(b.name, "en"),
  );
}
