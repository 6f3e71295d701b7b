import { delimiter } from 'node:path';
import which from 'which';

/** Finds a program that a suite needs. Without it the suite is skipped, or under CI it fails. */
export function findProgram(
  name: string,
  debianPackage: string,
  alsoIn: string[] = [],
): string | undefined {
  const path = [process.env.PATH, ...alsoIn].join(delimiter);
  const found = which.sync(name, { path, nothrow: true });
  if (found) return found;

  const advice = `${name} was not found. On Debian: apt-get install ${debianPackage}`;
  if (process.env.CI) throw new Error(advice);
  console.warn(`Skipping some tests: ${advice}`);
  return undefined;
}
