import * as v from "valibot";

import { RatingLinkSchema, SiteLabelsSchema } from "../models/RatingLink";
import { storedAtom } from "./storedAtom";

const link = v.fallback(v.nullable(RatingLinkSchema), null);

export const ratingLinksAtom = storedAtom(
  "ratingLinks",
  v.object({
    siteA: link,
    siteB: link,
    /** Null until the server has been asked. */
    labels: v.fallback(v.nullable(SiteLabelsSchema), null),
  }),
);
