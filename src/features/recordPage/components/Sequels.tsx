import { router } from 'expo-router';

import { listed, lotChanges, lotWords } from '@/features/history/moveWords';
import { OPERATION_LOOKS } from '@/features/history/operationLooks';
import { useMoney } from '@/providers/settings';
import { Card, Column, SectionTitle } from '@/shared/components/layout';
import { Pill } from '@/shared/components/Pill';
import { Row } from '@/shared/components/Row';
import { Txt } from '@/shared/components/Txt';
import { formatInstant } from '@/shared/utils/day';
import { formatAmount } from '@/stock/rules/quantity';

import type { BookedRecord, Sequel } from '../data/record.repository';

function SequelRow({ sequel }: { sequel: Sequel }) {
  const { title, icon } = OPERATION_LOOKS[sequel.kind];
  const isReturn = sequel.kind === 'RETURN';
  const changes = lotChanges(sequel, sequel.moves, useMoney());
  return (
    <Row
      icon={icon}
      title={title}
      meta={formatInstant(sequel.at)}
      onPress={isReturn ? () => router.push(`/record/${sequel.id}`) : undefined}>
      {changes.map(({ sample, qty, facts }) => (
        <Column key={sample.id} gap="xxs">
          <Txt variant="meta">{listed(sample.itemName, lotWords(sample))}</Txt>
          <Txt variant="label">{listed(isReturn && formatAmount(Math.abs(qty), sample), facts || (isReturn && 'Came back'))}</Txt>
        </Column>
      ))}
      {isReturn && sequel.undoneBy !== null && <Pill tone="neutral" label="Undone" />}
    </Row>
  );
}

/** The returns and amendments of a record, newest first. */
export function Sequels({ record: { sequels } }: { record: BookedRecord }) {
  if (sequels.length === 0) return null;
  return (
    <>
      <SectionTitle>Since then</SectionTitle>
      <Card flush>
        {sequels.map((sequel) => (
          <SequelRow key={sequel.id} sequel={sequel} />
        ))}
      </Card>
    </>
  );
}
