import { fillFrom, type ScannedFill } from '../inForms';
import { ScanButton } from './ScanButton';

/** Fills Receive from a code: the lot and date where `itemId` is given, and otherwise the item too. */
export function ScanFillButton({ itemId, onFill }: { itemId?: number; onFill(fill: ScannedFill): void }) {
  return <ScanButton label="Scan a code" resolve={(sql, match) => fillFrom(sql, match, itemId)} onResult={onFill} />;
}
