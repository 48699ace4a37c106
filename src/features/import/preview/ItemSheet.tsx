import { ItemChooser } from '@/features/items/components/ItemChooser';
import { useLedger } from '@/providers/LedgerProvider';
import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { attempt } from '@/shared/components/dialog';
import { Sheet } from '@/shared/components/Sheet';
import { bringBackItem } from '@/stock/commands/items';
import { namingKey } from '@/stock/import/choices';
import { isGood, type PlannedRow } from '@/stock/import/planned';

import type { Choose } from '../hooks/useReview';

/** Asks which item a row means. */
export function ItemSheet({ row, choose, onClose }: { row: PlannedRow; choose: Choose; onClose(): void }) {
  const ledger = useLedger();
  const give = (itemId: number | null) => choose({ items: { [namingKey(row.values)]: itemId } });
  const archived = row.item?.archived ? row.item : undefined;
  const bringBack = archived && (() => attempt('Not brought back', () => bringBackItem(ledger, archived.id).then(onClose)));
  // A row that has an item's own name or code is stock, whatever was said before.
  const mayBeNoStock = !row.item || row.item.id < 0 || row.item.archived || row.chosen;
  const header = (
    <Callout
      tone="neutral"
      message={!isGood(row) && row.mend === 'item' ? row.reason : `The list calls it “${row.label}”.`}
      detail="Your choice holds for every row like it, in later lists too.">
      {bringBack && <Button compact variant="secondary" label="Bring it back" onPress={bringBack} />}
      {mayBeNoStock && <Button compact variant="secondary" label="It is not stock" onPress={() => give(null)} />}
    </Callout>
  );
  return (
    <Sheet list title={`Which item is “${row.label}”?`} onClose={onClose}>
      <ItemChooser header={header} onChoose={(item) => give(item.id)} />
    </Sheet>
  );
}
