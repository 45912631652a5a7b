import * as v from "valibot";

/** Every reason that the server gives for refusing a request. */
const REFUSALS = [
  "badRequest",
  "badPgn",
  "wrongCredentials",
  "signedOut",
  "forbidden",
  "notFound",
  "inviteNotValid",
  "playerNotFound",
  "usernameTaken",
  "alreadyInClub",
  "clubFull",
  "tooManyGames",
  "tooLarge",
  "tooManyRequests",
  "serverFault",
  "siteFailed",
  "siteNotSetUp",
] as const;
export type RefusalCode = (typeof REFUSALS)[number];

export const RefusalSchema = v.object({
  error: v.picklist(REFUSALS),
  message: v.string(),
});

export const IdSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());
export const InstantSchema = v.pipe(v.string(), v.isoTimestamp());
