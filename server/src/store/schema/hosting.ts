export interface HostingTables {
  /** One row, rewritten to prove that the database takes writes. */
  writeChecks: { at: number };
}
