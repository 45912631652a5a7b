import type { Page } from "@playwright/test";

import type { Subscription } from "../../../src/models/Entitlement";

/** Leaves the record that a store's last answer would have left in this profile, then opens Home again. */
export async function seedSubscription(page: Page, subscription: Subscription) {
  await page.evaluate(
    (record) => localStorage.setItem("subscription", record),
    JSON.stringify(subscription),
  );
  await page.goto("/");
  await page.getByTestId("home-new-game").waitFor();
}
