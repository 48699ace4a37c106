import { ItemPhoto } from '@/features/items/components/ItemPhoto';
import type { ListedItem } from '@/features/items/data/items.repository';
import { Callout } from '@/shared/components/Callout';
import { Column, Line } from '@/shared/components/layout';
import { SummaryStrip } from '@/shared/components/SummaryStrip';
import { Txt } from '@/shared/components/Txt';
import { SPACE } from '@/shared/constants/theme';
import { printedBarcode } from '@/stock/rules/gtin';
import { formatAmount, formatQuantity } from '@/stock/rules/quantity';
import { isLow } from '@/stock/rules/safetyStock';
import type { Measure, Pack } from '@/stock/types';

function packWords({ name, size, gtin }: Pack, measure: Measure): string {
  const pack = size === null ? name || 'Barcode' : `${formatQuantity(size, measure)} per ${name || 'pack'}`;
  return gtin === null ? pack : `${pack} (${printedBarcode(gtin)})`;
}

/** What an item is and how much there is of it. A figure that is 0 and says nothing is left out. */
export function ItemSummary({ item, heldQty }: { item: ListedItem; heldQty: number }) {
  const facts = [
    item.sku && `SKU ${item.sku}`,
    item.ean13 && `Barcode ${printedBarcode(item.ean13)}`,
    item.gtin14 && `Case ${printedBarcode(item.gtin14)}`,
    item.unitsPerBox && `${formatQuantity(item.unitsPerBox, item)} per box`,
    ...item.packs.map((pack) => packWords(pack, item)),
    item.category,
    !item.lotTracking && 'Lot tracking off',
    item.isSample && 'Sample item',
  ].filter(Boolean);
  const others = [
    { label: 'Expired', qty: item.expiredQty, tone: 'danger' as const },
    { label: 'On hold', qty: heldQty, tone: 'warning' as const },
    { label: 'Safety stock', qty: item.safetyStock },
  ].filter(({ qty }) => qty > 0);
  return (
    <>
      <SummaryStrip
        figures={[
          { label: 'In stock', value: formatAmount(item.onHand, item) },
          ...others.map(({ qty, ...figure }) => ({ ...figure, value: formatQuantity(qty, item) })),
        ]}
      />
      {item.archived && <Callout tone="neutral" message="This item is archived. Its history is kept." />}
      {isLow(item) && (
        <Callout tone="warning" message={`${formatAmount(item.safetyStock - item.onHand, item)} below safety stock.`} />
      )}
      {(facts.length > 0 || item.photo || item.note) && (
        <Line>
          {item.photo && <ItemPhoto photo={item.photo} size={SPACE.vast} />}
          <Column gap="xxs" grow>
            {facts.length > 0 && <Txt variant="meta">{facts.join(' · ')}</Txt>}
            {item.note && <Txt variant="meta">{item.note}</Txt>}
          </Column>
        </Line>
      )}
    </>
  );
}
