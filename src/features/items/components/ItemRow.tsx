import { ExpiryPill } from '@/features/lots/components/ExpiryPill';
import { Cluster } from '@/shared/components/layout';
import { Pill } from '@/shared/components/Pill';
import { Row } from '@/shared/components/Row';
import { Txt } from '@/shared/components/Txt';
import { formatNumber } from '@/shared/utils/numbers';
import { formatExpiry } from '@/stock/rules/expiry';
import { isLow } from '@/stock/rules/safetyStock';

import type { ListedItem } from '../data/items.repository';
import { ItemPhoto } from './ItemPhoto';

export function ItemRow({ item, onPress }: { item: ListedItem; onPress(): void }) {
  return (
    <Row
      title={item.name}
      leading={<ItemPhoto photo={item.photo} />}
      amount={formatNumber(item.onHand)}
      unit={item.unit}
      onPress={onPress}>
      <Cluster gap="xs">
        <Txt variant="meta">{item.archived ? 'Archived' : item.onHand === 0 ? 'No stock' : formatExpiry(item.nearestExpiry)}</Txt>
        {item.expiredQty > 0 ? (
          <Pill tone="danger" label={`${formatNumber(item.expiredQty)} expired`} />
        ) : (
          <ExpiryPill expiry={item.nearestExpiry} />
        )}
        {isLow(item) && <Pill tone="warning" label="Low stock" />}
        {item.isSample && <Pill tone="neutral" label="Sample" />}
      </Cluster>
    </Row>
  );
}
