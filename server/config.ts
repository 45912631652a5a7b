import * as v from "valibot";

import { isPrivateRoute } from "../src/models/address";
import type { Site } from "../src/models/RatingLink";
import { FORMAT_NAMES, type FormatName } from "./ratings/formats";

export interface SiteConfig {
  label: string;
  url: string;
  format: FormatName;
}

const text = v.optional(v.string());
const oneOf = <const Options extends readonly string[]>(options: Options) =>
  v.pipe(
    v.string(),
    v.toLowerCase(),
    v.picklist(options, `must be one of ${options.join(", ")}`),
  );
const siteUrl = v.optional(
  v.pipe(
    v.string(),
    v.url("must be an address"),
    v.check(isPrivateRoute, "must start with https://"),
    v.transform((url) => url.replace(/\/+$/, "")),
  ),
);

const PortSchema = v.pipe(
  v.string(),
  v.check(
    (port) => /^\d+$/.test(port) && Number(port) <= 65_535,
    "must be a number from 0 to 65535",
  ),
  v.transform(Number),
);

const EnvironmentSchema = v.object({
  HOST: v.optional(v.string(), "127.0.0.1"),
  PORT: v.optional(PortSchema, "8787"),
  DATA_DIR: v.optional(v.string(), ".data"),
  DATABASE_URL: v.optional(
    v.pipe(
      v.string(),
      v.regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
    ),
  ),
  TRUST_PROXY: text,
  LOG_LEVEL: v.optional(oneOf(["silent", "error", "warn", "info"]), "warn"),
  RATINGS_CONTACT: v.optional(
    v.pipe(v.string(), v.regex(/^[ -~]+$/, "must be plain ASCII")),
  ),
  SITE_A_URL: siteUrl,
  SITE_A_LABEL: text,
  SITE_A_FORMAT: v.optional(oneOf(FORMAT_NAMES), "lichess"),
  SITE_B_URL: siteUrl,
  SITE_B_LABEL: text,
  SITE_B_FORMAT: v.optional(oneOf(FORMAT_NAMES), "chesscom"),
});

/** Throws a message that names the setting and never its value. An empty setting is an absent one. */
export function readConfig(environment: Record<string, string | undefined>) {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const read = v.safeParse(EnvironmentSchema, Object.fromEntries(given));
  if (!read.success) {
    const [issue] = read.issues;
    throw new Error(`${v.getDotPath(issue)} ${issue.message}.`);
  }
  const env = read.output;

  function site(name: "SITE_A" | "SITE_B"): SiteConfig | null {
    const url = env[`${name}_URL`];
    if (!url) return null;
    const label = env[`${name}_LABEL`] ?? new URL(url).hostname;
    return { url, label, format: env[`${name}_FORMAT`] };
  }
  const sites: Record<Site, SiteConfig | null> = {
    siteA: site("SITE_A"),
    siteB: site("SITE_B"),
  };

  return {
    host: env.HOST,
    port: env.PORT,
    dataDir: env.DATA_DIR,
    databaseUrl: env.DATABASE_URL,
    trustProxy: env.TRUST_PROXY,
    logLevel: env.LOG_LEVEL,
    contact: env.RATINGS_CONTACT,
    sites,
  };
}
export type Config = ReturnType<typeof readConfig>;
