import type { Site } from "../../src/models/RatingLink";
import { expect, test } from "./support/backend";
import type { Phone } from "./support/Phone";

async function fetchRatings(phone: Phone, site: Site, name: string) {
  await phone.id(`rating-name-${site}`).fill(name);
  await phone.tap(`rating-fetch-${site}`);
}

test.beforeEach(({ phone }) => phone.tap("home-menu", "menu-statistics"));

test("11: in airplane mode, fetching a rating shows No connection", async ({
  phone,
}) => {
  await phone.id("ratings-card").waitFor();
  await phone.page.context().setOffline(true);
  await fetchRatings(phone, "siteA", "alice");
  await expect(phone.id("rating-problem-siteA")).toContainText("No connection");
  await expect(phone.id("statistics-screen")).toBeVisible();

  await phone.page.context().setOffline(false);
  await phone.tap("rating-problem-siteA-retry");
  await expect(phone.id("rating-figures-siteA")).toContainText("Blitz1702");
});

test("both sites' ratings are kept with their date, shown without the server, and can be removed", async ({
  phone,
}) => {
  await fetchRatings(phone, "siteA", " Alice ");
  await expect(phone.id("rating-figures-siteA")).toBeVisible();
  await fetchRatings(phone, "siteB", "ALICE");
  await expect(phone.id("rating-figures-siteB")).toBeVisible();

  const calls: string[] = [];
  await phone.page.route("**/api/**", (route) => {
    calls.push(route.request().url());
    return route.continue();
  });
  await phone.page.reload();
  await phone.tap("home-menu", "menu-statistics");
  await expect(phone.id("rating-siteA")).toContainText("Knight Site");
  await expect(phone.id("rating-figures-siteA")).toHaveText(
    "Bullet1410Blitz1702Rapid1815",
  );
  await expect(phone.id("rating-figures-siteB")).toHaveText(
    "Blitz1377Correspondence1204",
  );
  await expect(phone.id("rating-date-siteB")).toHaveText(
    /^alice, fetched \d+ \w+ \d{4}/,
  );
  expect(calls).toEqual([]);

  await fetchRatings(phone, "siteA", "");
  await expect(phone.id("rating-figures-siteA")).toBeHidden();
  await expect(phone.id("rating-figures-siteB")).toBeVisible();
});

test("only the site's own word makes a player not found, and a failure keeps the last ratings", async ({
  phone,
  backend,
}) => {
  const problem = phone.id("rating-problem-siteA");
  await fetchRatings(phone, "siteA", "alice");
  await expect(phone.id("rating-figures-siteA")).toBeVisible();
  for (const name of ["nobody", "closed", "../.."]) {
    await fetchRatings(phone, "siteA", name);
    await expect(problem).toHaveText("Player not found");
  }

  backend.sites.answer = async () => [404, "<html>"];
  await fetchRatings(phone, "siteA", "bob");
  await expect(problem).toContainText("No connectionThe site did not answer.");
  backend.sites.answer = undefined;
  await expect(phone.id("rating-figures-siteA")).toContainText("1702");
});

test("a site that is not set up says so", async ({ phone }) => {
  await phone.page.route("**/api/ratings", (route) =>
    route.fulfill({ json: { siteA: "Knight Site", siteB: null } }),
  );
  await phone.tap("rating-name-siteB");
  await expect(phone.id("rating-problem-siteB")).toContainText("not set up");
  await expect(phone.id("rating-problem-siteA")).toBeHidden();
});
