import { useState } from 'react';

import { ScanButton } from '@/features/scan/components/ScanButton';
import type { Ask } from '@/features/scan/hooks/useScanQuestion';
import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { Toggle } from '@/shared/components/Toggle';
import { formatAmount, formatQuantity, quantityText } from '@/stock/rules/quantity';

import { confirmOutsider } from '../confirmations';
import type { CountProgress } from '../data/progress.repository';
import { readCountScan, type CountScan } from '../data/scans.repository';
import type { FigureQueue } from '../figureQueue';
import { useScanAdding } from '../hooks/useScanAdding';
import { fullName } from '../words';
import type { FoundLotStart } from './FoundLot';

interface Props {
  progress: CountProgress;
  queue: FigureQueue;
  onLot(lotId: number): Promise<void>;
  onFound(start: FoundLotStart): void;
}

/** A scan goes to its lot's field, or with adding turned on adds its pack to that lot. */
export function CountScanButton({ progress, queue, onLot, onFound }: Props) {
  const [adding, setAdding] = useState(false);
  const { last, failure, addAnother, undoLast, take, forget } = useScanAdding(queue, progress.placeId);

  async function use(scan: CountScan, ask: Ask) {
    const { item, lot, qty } = scan;
    if (scan.isOutsider && !(await confirmOutsider(item.name, progress, ask))) return;
    if (adding) return take(scan, ask);
    return 'id' in lot ? onLot(lot.id) : onFound({ ...lot, qty: qty === null ? undefined : quantityText(qty, item) });
  }

  return (
    <ScanButton
      inFooter
      label="Scan a lot"
      itemId={progress.scopeItemId ?? undefined}
      repeat={adding}
      resolve={readCountScan}
      onOpen={forget}
      onResult={use}>
      <Toggle label="Each scan adds its pack" value={adding} onChange={setAdding} />
      {last && (
        <Callout
          tone={failure ? 'danger' : 'good'}
          message={
            failure ?? `Added ${formatAmount(last.qty, last.line)}: ${formatQuantity(last.line.counted ?? 0, last.line)} counted`
          }
          detail={fullName(last.line)}>
          <Button compact variant="secondary" label="Add another" onPress={addAnother} />
          <Button compact variant="quiet" label="Undo this scan" onPress={undoLast} />
        </Callout>
      )}
    </ScanButton>
  );
}
