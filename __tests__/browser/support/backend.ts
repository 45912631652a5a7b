import { randomUUID } from "node:crypto";

import { serveApp } from "../../../scripts/lib/serveApp";
import { readConfig } from "../../../server/config";
import { openInMemory } from "../../../server/db/embedded";
import type { Db } from "../../../server/db/Store";
import {
  mockRatingSites,
  type RatingSites,
} from "../../server/support/ratingSites";
import { expect, test as base } from "./fixtures";
import type { Phone } from "./Phone";

interface Backend {
  url: string;
  db: Db;
  sites: RatingSites;
}

/** Phones open the app as `scripts/start` serves it, on the real server with a database in memory. */
export const test = base.extend<object, { backend: Backend }>({
  backend: [
    async ({}, provide) => {
      const sites = await mockRatingSites();
      const store = await openInMemory();
      const { url, close } = await serveApp(
        readConfig({ ...sites.environment, PORT: "0", LOG_LEVEL: "error" }),
        store,
      );
      await provide({ url, db: store.db, sites });
      await close();
      sites.close();
    },
    { scope: "worker", timeout: 120_000 },
  ],
  baseURL: ({ backend }, provide) => provide(backend.url),
});

export const PASSWORD = "queen's gambit";

/** The tests of a worker share its server, so each name is used once. */
export const uniqueName = (name: string) =>
  `${name} ${randomUUID().slice(0, 4)}`;

/** Fills and sends the Account screen's form. */
export async function submitAccount(
  phone: Phone,
  username: string,
  password = PASSWORD,
) {
  await phone.id("account-username").fill(username);
  await phone.id("account-password").fill(password);
  await phone.tap("account-submit");
}

/** From Home to the Club screen of a new account. */
export async function signUp(phone: Phone, name: string) {
  const username = uniqueName(name);
  await phone.tap("home-menu", "menu-club", "club-sign-in", "account-signUp");
  await submitAccount(phone, username);
  await expect(phone.id("club-join")).toBeVisible();
  return username;
}

export { expect };
