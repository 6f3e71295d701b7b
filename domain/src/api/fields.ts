import { z } from 'zod';
import type { OrNewer } from '../vocabulary';

export const id = z.uuid().toLowerCase();

export const idParams = z.object({ id });

/** ISO 8601 on the wire, epoch milliseconds in the server and the app. */
export const instant = z.codec(
  z.iso.datetime({ offset: true }),
  z.int().min(0).max(Date.UTC(9999, 0)),
  {
    decode: iso => Date.parse(iso),
    encode: milliseconds => new Date(milliseconds).toISOString(),
  },
);

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const unstorable = /[\0\uD800-\uDFFF]/u;

/** Anything that a person types. */
export function text(min: number, max: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(min)
    .max(max)
    .refine(value => !unstorable.test(value), 'Contains a character that is not text');
}

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email({ pattern: z.regexes.html5Email }))
  .check(z.email({ pattern: /@.+\../ }));

function isTimeZone(name: string): boolean {
  try {
    // Newer engines also take a bare offset, which would ignore clock changes.
    return /^[a-z]/i.test(
      new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone,
    );
  } catch {
    return false;
  }
}

export const timeZone = text(1, 64).refine(
  isTimeZone,
  'Use a time zone name such as Europe/Dublin',
);

/** An enum in a reply. Replies only grow, so a value from a newer server is let through. */
export function growingEnum<Known extends string>(
  known: readonly Known[],
): z.ZodType<OrNewer<Known>, string> {
  return z.string().meta({ examples: [...known] });
}

/** A query parameter such as `status=open,on_hold`. */
export function commaList<Value>(value: z.ZodType<Value, string>): z.ZodType<Value[], string> {
  return z.codec(z.string(), z.array(value).max(200), {
    decode: list => list.split(','),
    encode: values => values.join(','),
  });
}

/** A number in a query string. */
export function queryNumber(range: z.ZodNumber): z.ZodType<number, string> {
  return z.codec(z.string().regex(z.regexes.number, 'Expected a number'), range, {
    decode: Number,
    encode: String,
  });
}
