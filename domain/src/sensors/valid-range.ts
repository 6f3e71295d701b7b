/** Both ends are valid. A value beyond them is a probe's fault or a slip, and no reading. */
export function isInValidRange(
  { validMin, validMax }: { validMin: number | null; validMax: number | null },
  value: number,
): boolean {
  return value >= (validMin ?? value) && value <= (validMax ?? value);
}
