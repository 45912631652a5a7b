import type { Subscription } from "../../models/Entitlement";
import type { Parsed } from "../../models/Parsed";

export type StoreProblem =
  | { kind: "unavailable" | "offline" | "cancelled" }
  /** `message` is the store's own, in the user's language. */
  | { kind: "refused"; message: string };

/** The subscription as the store knows it, or why the store did not say. */
export type StoreAnswer = Parsed<Subscription, StoreProblem>;

/** The app store's billing. docs/premium.md says what an adapter must do. */
export interface Billing {
  /** No store is behind it, which the screens must say. */
  readonly simulated: boolean;
  /** Shows the user nothing. */
  getStatus(): Promise<StoreAnswer>;
  purchase(): Promise<StoreAnswer>;
  restore(): Promise<StoreAnswer>;
}

export type StoreRequest = Exclude<keyof Billing, "simulated">;
