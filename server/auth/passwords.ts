import {
  randomBytes,
  scrypt,
  type ScryptOptions,
  timingSafeEqual,
} from "node:crypto";
import { promisify } from "node:util";

/** One of OWASP's settings for scrypt: 16 MiB for each hash. */
const COST = { N: 2 ** 14, r: 8, p: 5 };
const KEY_BYTES = 32;

// Keyboards differ in how they compose an accented letter.
const derive = (password: string, salt: Buffer, cost: ScryptOptions) =>
  promisify<string, Buffer, number, ScryptOptions, Buffer>(scrypt)(
    password.normalize("NFKC"),
    salt,
    KEY_BYTES,
    cost,
  );

/** `scrypt$N$r$p$salt$key`, so that old hashes still work after the cost is raised. */
export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16);
  const key = await derive(password, salt, COST);
  const encoded = [salt, key].map((bytes) => bytes.toString("base64"));
  return ["scrypt", COST.N, COST.r, COST.p, ...encoded].join("$");
}

/** With no hash it takes as long to say no. */
export async function isPassword(password: string, hash?: string) {
  if (!hash) return hashPassword(password).then(() => false);
  const [, N, r, p, salt = "", key = ""] = hash.split("$");
  const cost = { N: Number(N), r: Number(r), p: Number(p) };
  return timingSafeEqual(
    await derive(password, Buffer.from(salt, "base64"), cost),
    Buffer.from(key, "base64"),
  );
}
