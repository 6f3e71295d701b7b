/** A row that belongs to one organisation. */
export interface Owned {
  id: string;
  orgId: string;
}
