import * as v from "valibot";

export const FREE_GAMES = 20;

/** What the store last said. It is kept on the device, so that expiry is honoured offline. */
export const SubscriptionSchema = v.object({
  premium: v.fallback(v.boolean(), false),
  expiresAt: v.fallback(v.nullable(v.number()), null),
});
export type Subscription = v.InferOutput<typeof SubscriptionSchema>;

export const NO_SUBSCRIPTION: Subscription = {
  premium: false,
  expiresAt: null,
};

export interface Entitlement extends Subscription {
  finishedGames: number;
}

export const isPremium = (
  { premium, expiresAt }: Subscription,
  date: number,
): boolean => premium && (expiresAt === null || date < expiresAt);

export const freeGamesLeft = ({ finishedGames }: Entitlement): number =>
  Math.max(0, FREE_GAMES - finishedGames);

/** Whether new analysis, statistics and lessons are open. */
export const isUnlocked = (entitlement: Entitlement, date: number): boolean =>
  entitlement.finishedGames <= FREE_GAMES || isPremium(entitlement, date);
