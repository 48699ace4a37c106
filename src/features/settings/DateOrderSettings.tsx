import { useChangeSettings, useDateOrder } from '@/providers/settings';
import { ChipChoice } from '@/shared/components/Chip';
import { Card, Column } from '@/shared/components/layout';
import { Txt } from '@/shared/components/Txt';
import { DATE_ORDERS } from '@/shared/utils/region';
import { DATE_STYLES } from '@/stock/rules/dates';

const OPTIONS = DATE_ORDERS.map((order) => ({ value: order, label: DATE_STYLES[order].name }));

export function DateOrderSettings() {
  const change = useChangeSettings();
  const order = useDateOrder();
  return (
    <Card>
      <Column gap="xxs">
        <Txt variant="strong">Typed dates</Txt>
        <Txt variant="meta">{`For 31 May 2027, type ${DATE_STYLES[order].example} or 20270531.`}</Txt>
      </Column>
      <ChipChoice label="Typed dates" options={OPTIONS} value={order} onChange={(dateOrder) => change({ dateOrder })} />
    </Card>
  );
}
