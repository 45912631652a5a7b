import * as v from "valibot";

import { nameKey, tidyName } from "./Opponent";

export const USERNAME_LENGTH = { min: 2, max: 40 };
export const PASSWORD_LENGTH = { min: 8, max: 200 };

const UsernameSchema = v.pipe(
  v.string(),
  v.transform(tidyName),
  v.maxLength(USERNAME_LENGTH.max),
  v.check(
    (name) => nameKey(name).length >= USERNAME_LENGTH.min,
    `needs at least ${USERNAME_LENGTH.min} characters`,
  ),
);
const PasswordSchema = v.pipe(
  v.string(),
  v.nonEmpty(),
  v.maxLength(PASSWORD_LENGTH.max),
);

/** A password that is too short is, at sign-in, only a wrong one. */
export const SignInSchema = v.object({
  username: UsernameSchema,
  password: PasswordSchema,
});
export const SignUpSchema = v.object({
  username: UsernameSchema,
  password: v.pipe(PasswordSchema, v.minLength(PASSWORD_LENGTH.min)),
});
export type Credentials = v.InferOutput<typeof SignInSchema>;

export const SessionSchema = v.object({
  token: v.pipe(v.string(), v.nonEmpty()),
  username: v.string(),
});
export type Session = v.InferOutput<typeof SessionSchema>;
