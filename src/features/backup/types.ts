/** What a ledger holds, for telling a backup from the present data. */
export interface Totals {
  items: number;
  lots: number;
  movements: number;
  photos: number;
  /** When the last entry was booked. */
  lastEntryAt: string | null;
}
