import type { Day } from '@/shared/utils/day';

/** A lot's number and expiry before and after a correction or a merge. All null for any other operation. */
export interface Corrected {
  oldLotNo: string | null;
  oldExpiry: Day | null;
  newLotNo: string | null;
  newExpiry: Day | null;
}

/** Selects `Corrected` from `lot_corrections c`. */
export const CORRECTED_COLUMNS =
  'c.old_lot_no AS oldLotNo, c.old_expiry AS oldExpiry, c.new_lot_no AS newLotNo, c.new_expiry AS newExpiry';
