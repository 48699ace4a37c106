/** What a ledger holds, for telling a backup from the present data. */
export interface Totals {
  items: number;
  lots: number;
  movements: number;
  photos: number;
}
