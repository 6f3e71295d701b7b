/** The facts that are present, in one line: "#1042 · Walk-in cooler". */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** The first letters of the first and last words of a name. */
export function initialsOf(name: string): string[] {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(word => ([...word][0] ?? '').toUpperCase());
  return letters.filter((_, index) => index === 0 || index === letters.length - 1);
}
