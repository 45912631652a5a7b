import * as v from "valibot";

import { type Credentials, SessionSchema } from "../../models/Account";
import {
  ClubSchema,
  GamesPageSchema,
  type GamesQuery,
  MyClubSchema,
  SharedGameSchema,
} from "../../models/Club";
import {
  RatingLinkSchema,
  type Site,
  SiteLabelsSchema,
} from "../../models/RatingLink";
import { type Connection, request } from "./request";

type Schema<Reply> = v.GenericSchema<unknown, Reply>;

/** The server's routes, one function each. */
export function connectBackend(connection: Connection) {
  const get = <Reply>(url: string, schema: Schema<Reply>, params?: object) =>
    request(connection, { url, params }, schema);
  const post = <Reply>(url: string, data: object, schema: Schema<Reply>) =>
    request(connection, { method: "POST", url, data }, schema);
  const remove = (url: string) =>
    request(connection, { method: "DELETE", url }, v.literal(""));

  return {
    signUp: (credentials: Credentials) =>
      post("/auth/account", credentials, SessionSchema),
    signIn: (credentials: Credentials) =>
      post("/auth/session", credentials, SessionSchema),
    signOut: () => remove("/auth/session"),
    deleteAccount: () => remove("/auth/account"),

    myClub: async () => (await get("/memberships/me", MyClubSchema)).membership,
    createClub: (name: string) => post("/clubs", { name }, ClubSchema),
    joinClub: (inviteCode: string) =>
      post("/clubs/join", { inviteCode }, ClubSchema),
    leaveClub: () => remove("/memberships/me"),
    renewInvite: (clubId: string) =>
      post(`/clubs/${clubId}/invite-code`, {}, ClubSchema),
    removeMember: (clubId: string, userId: string) =>
      remove(`/clubs/${clubId}/members/${userId}`),

    shareGame: (clubId: string, pgn: string) =>
      post(`/clubs/${clubId}/games`, { pgn }, SharedGameSchema),
    listGames: (clubId: string, query: GamesQuery) =>
      get(`/clubs/${clubId}/games`, GamesPageSchema, query),

    siteLabels: () => get("/ratings", SiteLabelsSchema),
    ratings: (site: Site, username: string) =>
      get(`/ratings/${site}/${encodeURIComponent(username)}`, RatingLinkSchema),
  };
}
export type Backend = ReturnType<typeof connectBackend>;
