import { router } from 'expo-router';

import type { Move } from '@/features/history/data/moves.repository';
import { lineFacts, listed, lotWords } from '@/features/history/moveWords';
import { useMoney } from '@/providers/settings';
import { Pill } from '@/shared/components/Pill';
import { Row } from '@/shared/components/Row';
import { Txt } from '@/shared/components/Txt';
import { formatChange } from '@/stock/rules/quantity';
import { costOf } from '@/stock/rules/value';
import type { OperationKind } from '@/stock/types';

/** One lot of a record. It leads to the lot's page. */
export function LineRow({ line, kind }: { line: Move; kind: OperationKind }) {
  const money = useMoney();
  const facts = listed(
    line.unitCost !== null && money.amount(costOf(line.qty, line.unitCost, line)),
    lineFacts(line, kind, money),
  );
  return (
    <Row
      title={line.itemName}
      meta={lotWords(line)}
      amount={formatChange(line.qty, line)}
      unit={line.unit}
      onPress={() => router.push(`/lot/${line.lotId}`)}>
      {facts ? <Txt variant="meta">{facts}</Txt> : null}
      {line.held ? <Pill tone="warning" label="On hold" /> : null}
    </Row>
  );
}
