import { router } from 'expo-router';

import { useMoney } from '@/providers/settings';
import { Pill } from '@/shared/components/Pill';
import { Cluster } from '@/shared/components/layout';
import { Row } from '@/shared/components/Row';
import { Txt } from '@/shared/components/Txt';
import { countOf } from '@/shared/utils/numbers';
import { formatExpiry } from '@/stock/rules/expiry';
import { lotTitle } from '@/stock/rules/lotIdentity';
import { formatAmount } from '@/stock/rules/quantity';
import { unitCostOf } from '@/stock/rules/value';

import type { ValuedItem, ValuedLot } from '../data/value.repository';
import { valueWords } from '../words';

export function ItemValueRow({ item, onPress }: { item: ValuedItem; onPress?(): void }) {
  const facts = [
    `${formatAmount(item.qty, item)} in ${countOf(item.lots.length, 'lot')}`,
    item.uncosted > 0 && `${item.uncosted} with no cost`,
    item.isSample && 'Sample',
  ];
  return (
    <Row title={item.name} meta={facts.filter(Boolean).join(' · ')} amount={valueWords(useMoney(), item)} onPress={onPress} />
  );
}

export function LotValueRow({ item, lot }: { item: ValuedItem; lot: ValuedLot }) {
  const money = useMoney();
  const cost = lot.value === null ? ', no cost' : ` at ${money.cost(unitCostOf(lot.value, lot.qty, item))}`;
  return (
    <Row
      icon="subdirectory-arrow-right"
      title={lotTitle(lot)}
      meta={formatAmount(lot.qty, item) + cost}
      amount={lot.value === null ? '—' : money.amount(lot.value)}
      onPress={() => router.push(`/lot/${lot.id}`)}>
      <Cluster>
        <Txt variant="meta">{formatExpiry(lot.expiry)}</Txt>
        {lot.standing === 'expired' && <Pill tone="danger" label="Expired" />}
        {lot.standing === 'held' && <Pill tone="warning" label="On hold" />}
      </Cluster>
    </Row>
  );
}
