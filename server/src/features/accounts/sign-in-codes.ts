import {
  SIGN_IN_CODE_DIGITS,
  SIGN_IN_CODE_LIFETIME,
  type VerifySignIn,
} from '@domain/api/accounts';
import { randomInt } from 'node:crypto';
import { hashSecret } from '../../platform/secrets';
import type { Services } from '../../platform/services';
import type { Db } from '../../store/db';
import {
  deleteSignInCode,
  findSignInCode,
  saveSignInCode,
} from '../../store/queries/sign-in-codes';

const TRIES_PER_CODE = 5;

function hashCode({ email, code }: VerifySignIn): string {
  return hashSecret(`${email}:${code}`);
}

/** One address's sign-in steps take turns, so that guesses sent together are all counted. */
export function changeSignIn<Result>(
  { store, clock }: Services,
  email: string,
  work: (db: Db, now: number) => Promise<Result>,
): Promise<Result> {
  return store.write(`sign-in:${email}`, db => work(db, clock.now()));
}

export function newCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');
}

/** Replaces any earlier code of that address. */
export async function issueCode(
  db: Db,
  email: string,
  now: number,
  code = newCode(),
): Promise<string> {
  await saveSignInCode(db, {
    email,
    codeHash: hashCode({ email, code }),
    expiresAt: now + SIGN_IN_CODE_LIFETIME,
    wrongTries: 0,
  });
  return code;
}

/** Uses the code up if it is right, and counts the try if it is not. */
export async function redeemCode(db: Db, attempt: VerifySignIn, now: number): Promise<boolean> {
  const issued = await findSignInCode(db, attempt.email);
  if (!issued || issued.expiresAt <= now || issued.wrongTries >= TRIES_PER_CODE) return false;
  if (issued.codeHash !== hashCode(attempt)) {
    await saveSignInCode(db, { ...issued, wrongTries: issued.wrongTries + 1 });
    return false;
  }
  await deleteSignInCode(db, attempt.email);
  return true;
}
