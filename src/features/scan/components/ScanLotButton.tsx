import type { ItemLotIdentity, Lot } from '@/stock/types';

import { lotFrom } from '../inForms';
import { ScanButton } from './ScanButton';

interface Props {
  /** With this, another item's code is refused. */
  itemId?: number;
  /** The lot may be an emptied one. */
  onLot(lot: Lot): void;
  /** The code names a lot that the ledger lacks. A null expiry means that the code has no date, not "no expiry". */
  onUnknownLot?(found: ItemLotIdentity): void;
}

/** Picks a lot by its label, its GS1 code, or the barcode of an item that has just one lot in stock. */
export function ScanLotButton({ itemId, onLot, onUnknownLot }: Props) {
  return (
    <ScanButton
      label="Scan a lot"
      resolve={(sql, match) => lotFrom(sql, match, { itemId, allowUnknown: onUnknownLot !== undefined })}
      onResult={(lot) => ('id' in lot ? onLot(lot) : onUnknownLot?.(lot))}
    />
  );
}
