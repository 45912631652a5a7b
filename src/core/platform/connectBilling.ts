import type { Billing, StoreAnswer } from "./Billing";
import { createLocalBilling } from "./localBilling";

const unavailable = async (): Promise<StoreAnswer> => ({
  ok: false,
  problem: { kind: "unavailable" },
});

const NO_STORE: Billing = {
  simulated: false,
  getStatus: unavailable,
  purchase: unavailable,
  restore: unavailable,
};

/** A store's adapter takes the place of `NO_STORE`. */
export const connectBilling = (): Billing =>
  __DEV__ ? createLocalBilling() : NO_STORE;
