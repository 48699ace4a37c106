import { fillFrom, type ScannedFill } from '../inForms';
import { ScanButton } from './ScanButton';

/** Fills an item's Receive form with a code's lot and date. */
export function ScanFillButton({ itemId, onFill }: { itemId: number; onFill(fill: ScannedFill): void }) {
  return (
    <ScanButton label="Scan a code" itemId={itemId} resolve={(sql, match) => fillFrom(sql, match, itemId)} onResult={onFill} />
  );
}
