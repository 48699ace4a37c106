import { StyleSheet } from 'react-native';

import { ExpiryPill } from '@/features/lots/components/ExpiryPill';
import { Cluster } from '@/shared/components/layout';
import { Pill } from '@/shared/components/Pill';
import { Row } from '@/shared/components/Row';
import { Txt } from '@/shared/components/Txt';
import { SPACE } from '@/shared/constants/theme';
import { formatExpiry } from '@/stock/rules/expiry';
import { printedBarcode } from '@/stock/rules/gtin';
import { formatQuantity } from '@/stock/rules/quantity';
import { isLow } from '@/stock/rules/safetyStock';

import type { ListedItem } from '../data/items.repository';
import { ItemPhoto } from './ItemPhoto';

/** What tells an item from another of the same name. */
const codeOf = ({ sku, ean13 }: ListedItem) => (sku !== null ? `SKU ${sku}` : ean13 !== null ? printedBarcode(ean13) : 'No SKU');

export function ItemRow({ item, blind, onPress }: { item: ListedItem; blind?: boolean; onPress(): void }) {
  const row = {
    title: item.name,
    leading: <ItemPhoto photo={item.photo} name={item.name} />,
    meta: item.hasNamesake ? codeOf(item) : undefined,
    onPress,
  };
  if (blind) return <Row {...row} />;
  return (
    <Row {...row} amount={formatQuantity(item.onHand, item)} unit={item.unit}>
      <Cluster style={styles.facts}>
        <Txt variant="label">
          {item.archived ? 'Archived' : item.onHand === 0 ? 'No stock' : formatExpiry(item.nearestExpiry)}
        </Txt>
        {item.expiredQty > 0 ? (
          <Pill tone="danger" label={`${formatQuantity(item.expiredQty, item)} expired`} />
        ) : (
          <ExpiryPill expiry={item.nearestExpiry} />
        )}
        {isLow(item) && <Pill tone="warning" label="Low stock" />}
        {item.isSample && <Txt variant="meta">Sample</Txt>}
      </Cluster>
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: { rowGap: SPACE.xxs },
});
