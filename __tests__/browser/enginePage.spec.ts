import { expect, type Page, test } from "@playwright/test";

import type { LaunchEngine } from "../../src/core/analysis/Engine";
import { openEngine } from "../../src/core/analysis/uci";
import {
  connectEnginePage,
  enginePage,
} from "../../src/core/platform/enginePage";
import { nodeEngine } from "../support/nodeEngine";

const BEFORE_MATE = ["e2e4", "e7e5", "f1c4", "b8c6", "d1h5", "g8f6"];

/** Runs the phone's page as react-native-webview does: on a blank origin, with its two message channels. */
async function webView(
  page: Page,
  target: "window" | "document",
  html = enginePage(),
): Promise<LaunchEngine> {
  let receive: (message: string) => void = () => {};
  await page.context().setOffline(true);
  await page.exposeFunction("toApp", (message: string) => receive(message));
  await page.evaluate(
    "window.ReactNativeWebView = { postMessage: (message) => void toApp(message) }",
  );
  return (listener) => {
    let work = page.setContent(html);
    const connection = connectEnginePage((data) => {
      const event = `new MessageEvent("message", ${JSON.stringify({ data })})`;
      work = work.then(() =>
        page.evaluate(`${target}.dispatchEvent(${event})`),
      );
    }, listener);
    receive = connection.receive;
    return { send: connection.send, kill: () => {} };
  };
}

async function verdicts(launch: LaunchEngine) {
  const engine = openEngine(launch);
  try {
    return [
      await engine.search(BEFORE_MATE, 5000),
      await engine.search(["d2d4"], 20_000),
    ];
  } finally {
    engine.close();
  }
}

/** The page, with `code` run first in its Worker. */
const withWorkerPrelude = (code: string) =>
  enginePage().replace("new Blob([", `new Blob(["${code};", `);

for (const [system, target] of [
  ["iOS", "window"],
  ["Android", "document"],
] as const) {
  test(`the phone's page answers ${system}'s messages as the engine does by itself`, async ({
    page,
  }) => {
    const answers = await verdicts(await webView(page, target));
    expect(answers[0]).toEqual({ evalCp: 1000, bestUci: "h5f7" });
    expect(answers).toEqual(await verdicts(nodeEngine()));
  });
}

for (const [cause, code, problem] of [
  ["no WebAssembly", "delete self.WebAssembly", "unsupported"],
  ["a worker that throws", "throw new Error()", "crashed"],
  [
    "too little memory",
    "WebAssembly.instantiateStreaming = () => Promise.reject(new RangeError())",
    "crashed",
  ],
] as const) {
  test(`the phone's page reports ${cause}`, async ({ page }) => {
    const launch = await webView(page, "window", withWorkerPrelude(code));
    await expect(verdicts(launch)).rejects.toMatchObject({ problem });
  });
}
