import { sessions } from "../../server/db/schema";
import { finishedGame } from "../support/games";
import {
  expect,
  signUp,
  submitAccount,
  test,
  uniqueName,
} from "./support/backend";
import { chooseFile } from "./support/files";
import type { Phone } from "./support/Phone";
import { seedGames } from "./support/seed";

async function createClub(coach: Phone, name = "Rook and Pawn") {
  await coach.id("club-name").fill(name);
  await coach.tap("club-create");
  return coach.id("club-invite-code").innerText();
}

async function typeCode(member: Phone, code: string) {
  await member.id("join-code").fill(code);
  await member.tap("join-submit");
}

/** Both are left on their Club screen. */
async function clubOf(coach: Phone, member: Phone) {
  await signUp(coach, "Coach");
  const code = await createClub(coach);
  const name = await signUp(member, "Zoé");
  await member.tap("club-join");
  await typeCode(member, code);
  await expect(member.id("club-no-games")).toBeVisible();
  return name;
}

test("a coach and a member go from sign-up to reviewing a shared game", async ({
  phone: coach,
  otherPhone,
}) => {
  await signUp(coach, "Coach");
  await createClub(coach);
  const invite = await coach.id("club-invite-qr").screenshot();

  const member = await otherPhone();
  await member.startGame({ white: "Zoé", black: "Marco" });
  await member.play("e4 e5 Bc4 Nc6 Qh5 Nf6 Qxf7#", () => 4000);
  await member.tap("end-home");
  const name = await signUp(member, "Zoé");
  await member.tap("club-join");
  await chooseFile(member, "scan-picture", invite);
  await expect(member.id("club-title")).toHaveText("Rook and Pawn");
  for (let time = 0; time < 2; time++) {
    await member.tap("club-share", "share-game");
    await expect(member.id("share-game")).toBeHidden();
    await expect(member.id("club-game")).toHaveCount(1);
  }

  await coach.tap("club-tab-members");
  await coach.id("club-member").getByText(name).tap();
  await expect(coach.id("club-game")).toContainText("Zoé – Marco");
  await coach.tap("club-game");
  await expect(coach.id("review-move-7")).toContainText("Qxf7#");
  const { text } = await coach.download("review-export");
  expect(text).toContain("4. Qxf7# { [%clk 0:02:52] } 1-0");

  await coach.tap("back", "back");
  await expect(coach.id("home-empty")).toBeVisible();
  await expect(coach.id("home-free-games")).toHaveText("20 free games left");
});

test("a renewed code is not valid, the new one joins as typed, and the coach removes the member", async ({
  phone: coach,
  otherPhone,
}) => {
  await signUp(coach, "Coach");
  const old = await createClub(coach);
  await coach.tap("club-renew", "confirm");
  await expect(coach.id("club-invite-code")).not.toHaveText(old);
  const code = await coach.id("club-invite-code").innerText();

  const member = await otherPhone();
  await signUp(member, "Zoé");
  await member.tap("club-join");
  for (const wrong of [old, "hello"]) {
    await typeCode(member, wrong);
    await expect(member.id("join-code-error")).toHaveText("Code not valid");
  }
  await typeCode(member, ` ${code.toLowerCase().replace(/-/g, " ")} `);
  await expect(member.id("club-title")).toBeVisible();
  await expect(member.id("club-tab-invite")).toBeHidden();

  await coach.tap("club-tab-members", "club-remove", "confirm");
  await expect(coach.id("club-member")).toHaveCount(1);
  await member.tap("club-refresh");
  await expect(member.id("club-join")).toBeVisible();
});

test("a coach who leaves is asked, and closes the club", async ({
  phone: coach,
  otherPhone,
}) => {
  const member = await otherPhone();
  await clubOf(coach, member);
  await coach.tap("club-tab-members", "club-leave", "cancel");
  await expect(coach.id("club-member")).toHaveCount(2);
  await coach.tap("club-leave", "confirm");
  await expect(coach.id("club-create")).toBeVisible();
  await member.tap("club-refresh");
  await expect(member.id("club-join")).toBeVisible();
});

test("sharing offline offers a retry, a long list is paged, and leaving keeps the member's games", async ({
  phone: coach,
  otherPhone,
}) => {
  const member = await otherPhone();
  await seedGames(member.page, [finishedGame("d4 d5", { whiteName: "Zoé" })]);
  await clubOf(coach, member);

  await member.page.context().setOffline(true);
  await member.tap("club-share", "share-game");
  await expect(member.id("share-problem")).toContainText("No connection");
  await member.page.context().setOffline(false);
  const [sent] = await Promise.all([
    member.page.waitForRequest("**/games"),
    member.tap("share-problem-retry"),
  ]);
  await expect(member.id("club-game")).toHaveCount(1);

  const headers = { authorization: sent.headers().authorization ?? "" };
  for (let round = 0; round < 22; round++) {
    const data = { pgn: `[Round "${round}"] 1. c4 1-0` };
    await member.page.request.post(sent.url(), { headers, data });
  }
  await coach.tap("club-tab-games", "club-more");
  await expect(coach.id("club-game")).toHaveCount(23);
  await expect(coach.id("club-more")).toBeHidden();

  await member.tap("club-tab-members", "club-leave", "confirm");
  await expect(member.id("club-join")).toBeVisible();
  await member.tap("back");
  await expect(member.id("game-row")).toHaveCount(1);
});

for (const [kind, answer] of Object.entries({
  refusing: { status: 503, body: "" },
  "someone else's": { status: 200, body: "<html>" },
  slow: null,
})) {
  test(`a server that is ${kind} shows No connection, and Retry recovers`, async ({
    phone,
  }) => {
    await signUp(phone, "Coach");
    await phone.page.route(
      "**/api/**",
      (route) => answer && route.fulfill(answer),
    );
    await phone.id("club-name").fill("Patient Knights");
    await phone.tap("club-create");
    await expect(phone.id("server-problem")).toContainText("No connection", {
      timeout: 60_000,
    });
    await phone.page.unroute("**/api/**");
    await phone.tap("server-problem-retry");
    await expect(phone.id("club-title")).toHaveText("Patient Knights");
  });
}

test("the sign-in survives a restart, and a 401 leads to sign-in and back", async ({
  phone,
  backend,
}) => {
  const name = await signUp(phone, "Coach");
  await createClub(phone);
  await phone.page.reload();
  await phone.tap("home-menu", "menu-club");
  await expect(phone.id("club-invite-code")).toBeVisible();

  await backend.db.delete(sessions);
  await phone.tap("club-refresh");
  await submitAccount(phone, name.toUpperCase());
  await expect(phone.id("club-title")).toHaveText("Rook and Pawn");
});

test("from Settings: sign up, sign out, sign in and delete the account", async ({
  phone,
}) => {
  const name = uniqueName("Inès");
  await phone.tap("home-menu", "menu-settings", "settings-account");
  await phone.tap("account-signUp");
  await submitAccount(phone, " ", "short");
  await expect(phone.id("account-username-error")).toContainText("2 to 40");
  await expect(phone.id("account-password-error")).toContainText("8 to 200");
  await submitAccount(phone, name);
  await phone.tap("settings-account");
  await expect(phone.id("account-name")).toHaveText(`Signed in as ${name}`);

  await phone.tap("account-sign-out", "account-signUp");
  await submitAccount(phone, name);
  await expect(phone.id("account-username-error")).toContainText("taken");
  await phone.tap("account-signIn", "account-submit", "settings-account");

  await phone.tap("account-delete", "confirm");
  await submitAccount(phone, name);
  await expect(phone.id("server-problem")).toContainText("Wrong username");
});
