// Text that already looks guarded is guarded again, so that it too comes back as it was.
const needsGuard = /^'*[=+\-@\t\r]/;

/** Keeps a spreadsheet from running text as a formula. Numbers must not pass through it. */
export function guardFormula(text: string): string {
  return needsGuard.test(text) ? `'${text}` : text;
}

export function unguardFormula(cell: string): string {
  return cell.startsWith("'") && needsGuard.test(cell) ? cell.slice(1) : cell;
}
