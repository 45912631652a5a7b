import {
  type BrowserContext,
  expect,
  type Page,
  test as base,
} from "@playwright/test";

import { Phone } from "./Phone";

interface Fixtures {
  /** Open on Home. The test fails on any uncaught error or console warning. */
  phone: Phone;
  /** Another device, with its own storage. */
  otherPhone(): Promise<Phone>;
}

/** Chromium logs every refused request, and react-native-web has no native driver for Paper's animations. */
const EXPECTED = /^(Failed to load resource|Animated: `useNativeDriver`)/;

async function opened(page: Page, complaints: string[]) {
  page.on("pageerror", (error) => complaints.push(String(error.stack)));
  page.on("console", (message) => {
    if (
      ["error", "warning"].includes(message.type()) &&
      !EXPECTED.test(message.text())
    ) {
      complaints.push(message.text());
    }
  });
  const phone = new Phone(page);
  await phone.open();
  return phone;
}

export const test = base.extend<Fixtures>({
  async phone({ page }, provide) {
    const complaints: string[] = [];
    await provide(await opened(page, complaints));
    expect(complaints).toEqual([]);
  },
  async otherPhone({ browser }, provide) {
    const complaints: string[] = [];
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return opened(await context.newPage(), complaints);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(complaints).toEqual([]);
  },
});

export { expect };
