import { useState } from 'react';

import { WorkbookSheet } from '@/features/spreadsheet/components/WorkbookSheet';
import { useSettings, useToday } from '@/providers/CalendarProvider';
import { Button } from '@/shared/components/Button';
import { Card, Cluster, SectionTitle } from '@/shared/components/layout';
import { PagedList } from '@/shared/components/PagedList';
import { Pill } from '@/shared/components/Pill';
import { Row } from '@/shared/components/Row';
import { Screen } from '@/shared/components/Screen';
import { Blank } from '@/shared/components/states';
import { Txt } from '@/shared/components/Txt';
import { countOf } from '@/shared/utils/numbers';
import { formatAmount, formatQuantity } from '@/stock/rules/quantity';

import { CoverDaysSheet, OrderLineSheet } from './components/OrderSheets';
import { orderedQty, type OrderLine } from './data/toOrder.repository';
import { useOrderActions } from './hooks/useOrderActions';
import { useToOrder } from './hooks/useOutlook';
import { orderWorkbook } from './orderSharing';
import { rateWords } from './words';

function LineRow({ line, onPress }: { line: OrderLine; onPress(): void }) {
  const qty = orderedQty(line);
  return (
    <Row
      title={line.name}
      meta={`${formatAmount(line.available, line)} sellable · ${rateWords(line.rate, line)}`}
      amount={qty > 0 ? formatQuantity(qty, line) : '—'}
      unit={qty > 0 ? line.unit : 'Tap to set'}
      onPress={onPress}>
      {line.allExpired && <Pill tone="danger" label="All its stock has expired" />}
      {qty !== line.suggested && <Txt variant="meta">{`Set by you. Suggested: ${formatAmount(line.suggested, line)}`}</Txt>}
    </Row>
  );
}

export function ToOrderScreen() {
  const day = useToday();
  const { coverDays } = useSettings();
  const lines = useToOrder();
  const { share, receive, workbookOrder, closeWorkbook } = useOrderActions();
  const [editing, setEditing] = useState<OrderLine | 'days' | null>(null);

  function supplierTitle({ supplier }: OrderLine) {
    const order = { supplier, day, lines: lines?.filter((line) => line.supplier === supplier && orderedQty(line) > 0) ?? [] };
    const name = supplier ?? 'No supplier yet';
    return (
      <Cluster spread>
        <SectionTitle>{name}</SectionTitle>
        {order.lines.length > 0 && (
          <Cluster>
            <Button compact variant="secondary" label="Share" spoken={`Share order: ${name}`} onPress={() => share(order)} />
            <Button
              compact
              variant="secondary"
              label="Receive"
              spoken={`Receive order: ${name}`}
              onPress={() => receive(order)}
            />
          </Cluster>
        )}
      </Cluster>
    );
  }

  return (
    <Screen list hue="orange" icon="cart-outline" title="To order" subtitle="By last supplier">
      <PagedList
        firstRows={8}
        rows={lines}
        header={
          <Card flush>
            <Row
              icon="calendar-range"
              title={`Enough for ${countOf(coverDays, 'day')}`}
              meta="Of sales, plus safety stock"
              onPress={() => setEditing('days')}
            />
          </Card>
        }
        keyOf={(line) => line.itemId}
        groupOf={(line) => line.supplier ?? ''}
        renderGroupTitle={supplierTitle}
        renderRow={(line) => <LineRow line={line} onPress={() => setEditing(line)} />}
        empty={
          <Blank
            icon="check"
            title="Nothing to order"
            message="An item shows here when it would fall below its safety stock. After a week of sales, its rate counts too."
          />
        }
      />
      {editing === 'days' && <CoverDaysSheet onClose={() => setEditing(null)} />}
      {editing && editing !== 'days' && <OrderLineSheet line={editing} onClose={() => setEditing(null)} />}
      {workbookOrder && <WorkbookSheet {...orderWorkbook(workbookOrder)} title="Share the order" onClose={closeWorkbook} />}
    </Screen>
  );
}
