import { useState } from 'react';

import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { confirmLeaving } from '@/shared/components/dialog';
import { SummaryStrip } from '@/shared/components/SummaryStrip';
import { goBack } from '@/shared/utils/navigation';
import { countOf, formatNumber } from '@/shared/utils/numbers';
import { openQuestion } from '@/stock/import/plan';
import type { ImportPlan, PlannedRow } from '@/stock/import/planned';
import { tallyOf, type ImportTally } from '@/stock/import/tally';
import type { ImportKind } from '@/stock/import/types';

import { ImportFrame } from '../components/ImportFrame';
import { useImportFile } from '../hooks/useImportFile';
import type { Choose, Review } from '../hooks/useReview';
import type { OpenList } from '../importFlow';
import { KIND_WORDS } from '../kinds';
import { MendSheet } from './MendSheet';
import { PlannedRows } from './PlannedRows';
import { Questions } from './Questions';
import { RecordChips, RecordSheet, type RecordField } from './RecordChips';

function figuresOf(tally: ImportTally, kind: ImportKind) {
  const figure = (label: string, count: number) => ({ label, value: formatNumber(count) });
  const ifAny = (label: string, count: number) => (count > 0 ? [figure(label, count)] : []);
  return [
    ...(kind === 'out'
      ? [figure('Orders', tally.orders), ...ifAny('Returns', tally.returns)]
      : [figure('New', tally.new), figure('Update', tally.update), ...ifAny('Unchanged', tally.unchanged)]),
    { ...figure('Errors', tally.error), tone: tally.error > 0 ? ('danger' as const) : undefined },
    ...ifAny('Left out', tally.leftOut),
  ];
}

export function ImportPreview({ open, plan, review }: { open: OpenList; plan: ImportPlan; review: Review }) {
  const { title, list, askAgain } = open;
  const { choices, apply } = review;
  const chooseFile = useImportFile();
  const [sheet, setSheet] = useState<PlannedRow | RecordField>();
  const close = () => setSheet(undefined);
  const choose: Choose = (more) => {
    review.choose(more);
    close();
  };
  const unlessMended = (leave: () => void) => async () => (!review.hasMends || (await confirmLeaving())) && leave();

  const tally = tallyOf(plan.rows);
  const question = openQuestion(plan, choices);
  const nothingToDo = tally.good + tally.error === 0;
  const bookedOrders = new Set(plan.rows.flatMap((row) => (row.booked ? row.record?.key : []))).size;
  const kind = KIND_WORDS[list.kind];
  const header = (
    <>
      <Callout message={[kind.name, list.origin].filter(Boolean).join(' · ')} detail={[kind.detail, ...list.notes].join('\n')}>
        <Button compact variant="secondary" label="Change columns" onPress={unlessMended(askAgain)} />
      </Callout>
      {nothingToDo && <Callout tone="good" message="Nothing to import" detail="No row of this list is left to book." />}
      <Questions plan={plan} choices={choices} choose={choose} />
      {bookedOrders > 0 && <Callout tone="neutral" message={`${countOf(bookedOrders, 'order')} already booked, and left out`} />}
      {!nothingToDo && <RecordChips list={list} choices={choices} onOpen={setSheet} />}
      <SummaryStrip figures={figuresOf(tally, list.kind)} />
    </>
  );
  const footer = question ? (
    <Button label="Answer above to apply" disabled onPress={apply.run} />
  ) : tally.good > 0 ? (
    <Button label={`Apply ${countOf(tally.good, 'row')}`} icon="check" busy={review.stale} onPress={apply.run} />
  ) : nothingToDo ? (
    <Button label="Done" onPress={goBack} />
  ) : (
    <Button label="Choose another file" variant="secondary" icon="folder-open-outline" onPress={unlessMended(chooseFile)} />
  );
  const linesWith = ({ line, record }: PlannedRow) =>
    record?.reference ? plan.rows.filter((row) => row.record?.key === record.key).map((row) => row.line) : [line];
  return (
    <ImportFrame
      list
      kind={list.kind}
      subtitle={title}
      footer={footer}
      error={apply.error && `Nothing was imported. ${apply.error}`}>
      <PlannedRows kind={list.kind} rows={plan.rows} header={header} onOpen={setSheet} />
      {typeof sheet === 'string' && <RecordSheet field={sheet} list={list} choices={choices} choose={choose} onClose={close} />}
      {typeof sheet === 'object' && (
        <MendSheet row={sheet} lines={linesWith(sheet)} choices={choices} choose={choose} onClose={close} />
      )}
    </ImportFrame>
  );
}
