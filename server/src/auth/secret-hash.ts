import { argon2id, hash, verify } from 'argon2';

// OWASP's recommended parameters: 19 MiB, two passes, one lane.
const ARGON2_OPTIONS = { type: argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1 } as const;

/** Hashes a low-entropy secret: a password or a sign-in code. */
export const hashSecret = (secret: string): Promise<string> => hash(secret, ARGON2_OPTIONS);

/** Does the same work for a null `secretHash`, so the response time does not reveal which accounts exist. */
export const verifySecret = async (secretHash: string | null, secret: string): Promise<boolean> => {
  if (secretHash === null) {
    await hashSecret(secret);
    return false;
  }
  return verify(secretHash, secret);
};
