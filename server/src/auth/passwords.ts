import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";
import { eq } from "drizzle-orm";
import type { Database } from "../db/database";
import { passwords, users } from "../db/schema";
import { countGuess, forgetGuesses } from "./throttle";

// One of OWASP's settings for scrypt, at 32 MB a hash. Each hash names its own, so that they can rise.
const COST = [2 ** 15, 8, 3].join(",");
const KEY_BYTES = 32;
const NOBODYS_HASH = [COST, "", Buffer.alloc(KEY_BYTES).toString("base64url")].join("$");

function deriveKey(password: string, cost: string, salt: string): Promise<Buffer> {
  const [N, r, p] = cost.split(",").map(Number);
  return new Promise((resolve, reject) =>
    // Keyboards differ in how they compose one letter, in Indian scripts above all.
    scrypt(
      password.normalize("NFKC"),
      salt,
      KEY_BYTES,
      { N, r, p, maxmem: 2 ** 28 },
      (error, key) => (error ? reject(error) : resolve(key)),
    ),
  );
}

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString("base64url");
  return [COST, salt, (await deriveKey(password, COST, salt)).toString("base64url")].join("$");
}

/** Does the same work whether or not the subject exists. */
export async function isRightPassword(
  database: Database,
  subject: string,
  password: string,
): Promise<boolean> {
  await countGuess(database, "password", subject);
  const [stored] = await database.asSignIn((tx) =>
    tx
      .select({ hash: passwords.hash })
      .from(passwords)
      .innerJoin(users, eq(users.id, passwords.userId))
      .where(eq(users.authSubject, subject)),
  );
  const [cost = "", salt = "", key = ""] = (stored?.hash ?? NOBODYS_HASH).split("$");
  const given = await deriveKey(password, cost, salt);
  if (!timingSafeEqual(given, Buffer.from(key, "base64url"))) return false;
  await database.asSignIn((tx) => forgetGuesses(tx, subject));
  return true;
}
