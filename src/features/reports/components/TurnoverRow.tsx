import { router } from 'expo-router';

import { Row } from '@/shared/components/Row';
import { Txt } from '@/shared/components/Txt';
import { formatAmount, formatChange, formatQuantity } from '@/stock/rules/quantity';

import type { ItemFigures } from '../data/turnover.repository';

export function TurnoverRow({ item }: { item: ItemFigures }) {
  const flows = [
    `In\u00A0${formatQuantity(item.inbound, item)}`,
    `Out\u00A0${formatQuantity(item.outbound, item)}`,
    item.waste > 0 && `Waste\u00A0${formatQuantity(item.waste, item)}`,
    item.counts !== 0 && `Counts\u00A0${formatChange(item.counts, item)}`,
    item.isSample && 'Sample',
  ];
  return (
    <Row
      title={item.name}
      meta={`Stock ${formatQuantity(item.opening, item)} → ${formatAmount(item.closing, item)}`}
      amount={item.turnover?.toFixed(2) ?? '—'}
      unit="turnover"
      onPress={() => router.push(`/item/${item.id}`)}>
      <Txt variant="meta">{flows.filter(Boolean).join(' · ')}</Txt>
    </Row>
  );
}
