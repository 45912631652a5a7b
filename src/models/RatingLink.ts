import * as v from "valibot";

import { InstantSchema } from "./Api";
import { tidyName } from "./Opponent";

export const SITES = ["siteA", "siteB"] as const;
export type Site = (typeof SITES)[number];

export const SPEEDS = [
  "bullet",
  "blitz",
  "rapid",
  "classical",
  "correspondence",
] as const;
export type Speed = (typeof SPEEDS)[number];

const MAX_SITE_USERNAME = 50;

/** Both sites ignore case, and allow only these characters. */
export const SiteUsernameSchema = v.pipe(
  v.string(),
  v.transform((typed) => tidyName(typed).replace(/^@/, "")),
  v.toLowerCase(),
  v.maxLength(MAX_SITE_USERNAME),
  v.regex(/^[\w-]+$/),
);

const RatingsSchema = v.record(
  v.picklist(SPEEDS),
  v.pipe(v.number(), v.integer()),
);
export type Ratings = v.InferOutput<typeof RatingsSchema>;

export const RatingLinkSchema = v.object({
  site: v.picklist(SITES),
  label: v.string(),
  username: v.string(),
  ratings: RatingsSchema,
  /** When the server read them from the site. */
  fetchedAt: InstantSchema,
});
export type RatingLink = v.InferOutput<typeof RatingLinkSchema>;

const LabelSchema = v.nullable(v.string());

/** Null for a site that is not set up. */
export const SiteLabelsSchema = v.object({
  siteA: LabelSchema,
  siteB: LabelSchema,
});
export type SiteLabels = v.InferOutput<typeof SiteLabelsSchema>;
