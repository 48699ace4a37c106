import { router } from 'expo-router';

import { Row } from '@/shared/components/Row';
import { Txt } from '@/shared/components/Txt';
import { formatMoney, formatNumber, formatSigned } from '@/shared/utils/numbers';

import type { ItemFigures } from '../data/turnover.repository';
import { countedOf } from '../figures';

export function TurnoverRow({ item }: { item: ItemFigures }) {
  const { turnover } = item;
  const counted = countedOf(item);
  const flows = [
    `In\u00A0${formatNumber(item.inbound)}`,
    `Out\u00A0${formatNumber(item.outbound)}`,
    item.waste > 0 && `Waste\u00A0${formatNumber(item.waste)}`,
    counted !== 0 && `Counts\u00A0${formatSigned(counted)}`,
  ];
  return (
    <Row
      title={item.name}
      meta={`Stock ${formatNumber(item.opening)} → ${formatNumber(item.closing)} ${item.unit}`}
      amount={turnover === null ? '—' : formatMoney(turnover)}
      unit="turnover"
      onPress={() => router.push(`/item/${item.id}`)}>
      <Txt variant="meta">{flows.filter(Boolean).join(' · ')}</Txt>
    </Row>
  );
}
