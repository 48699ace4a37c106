import { Card, Column, Line } from '@/shared/components/layout';
import { Callout } from '@/shared/components/Callout';
import { SummaryStrip } from '@/shared/components/SummaryStrip';
import { Txt } from '@/shared/components/Txt';
import { SPACE } from '@/shared/constants/theme';
import { formatNumber } from '@/shared/utils/numbers';
import { isLow } from '@/stock/rules/safetyStock';

import type { ListedItem } from '@/features/items/data/items.repository';
import { ItemPhoto } from '@/features/items/components/ItemPhoto';

/** A longer name may be cut short in the header. */
const HEADER_NAME_LENGTH = 36;

/** What an item is and how much there is of it. */
export function ItemSummary({ item }: { item: ListedItem }) {
  const facts = [
    item.sku && `SKU ${item.sku}`,
    item.ean13 && `Barcode ${item.ean13}`,
    item.gtin14 && `Case ${item.gtin14}`,
    item.unitsPerBox && `${formatNumber(item.unitsPerBox)} per box`,
    !item.lotTracking && 'Lot tracking off',
    item.isSample && 'Sample item',
  ].filter(Boolean);
  return (
    <>
      <SummaryStrip
        figures={[
          { label: `In stock (${item.unit})`, value: formatNumber(item.onHand) },
          { label: 'Expired', value: formatNumber(item.expiredQty), tone: item.expiredQty > 0 ? 'danger' : undefined },
          { label: 'Safety', value: formatNumber(item.safetyStock) },
        ]}
      />
      {item.archived && <Callout tone="neutral" message="This item is archived. Its history is kept." />}
      {isLow(item) && (
        <Callout tone="warning" message={`${formatNumber(item.safetyStock - item.onHand)} ${item.unit} below safety stock.`} />
      )}
      {(facts.length > 0 || item.photo || item.note || item.name.length > HEADER_NAME_LENGTH) && (
        <Card>
          <Line>
            {item.photo && <ItemPhoto photo={item.photo} size={SPACE.vast} />}
            <Column gap="xxs" grow>
              <Txt variant="strong">{item.name}</Txt>
              {facts.length > 0 && <Txt variant="meta">{facts.join(' · ')}</Txt>}
              {item.note && <Txt variant="meta">{item.note}</Txt>}
            </Column>
          </Line>
        </Card>
      )}
    </>
  );
}
