import { useState } from 'react';

import { repositoryOn } from '@/database/repository';
import { useRead } from '@/providers/reads';
import { Button } from '@/shared/components/Button';
import { ChipChoice } from '@/shared/components/Chip';
import { Card } from '@/shared/components/layout';
import { Callout } from '@/shared/components/Callout';
import { PagedList } from '@/shared/components/PagedList';
import { SummaryStrip } from '@/shared/components/SummaryStrip';
import { Toggle } from '@/shared/components/Toggle';
import { countOf, formatNumber } from '@/shared/utils/numbers';
import { planImport, receiptsOf, type PlannedRow } from '@/stock/import/plan';
import { tallyOf, type ImportTally } from '@/stock/import/tally';

import { useImportFile } from '../hooks/useImportFile';
import type { OpenList } from '../importFlow';
import { showingProgress } from '@/shared/utils/progress';
import { kindWords, repeatWords } from '../words';
import { ImportFrame, ImportProgress } from './ImportFrame';
import { PlannedRowView } from './PlannedRowView';

interface Props {
  open: OpenList;
  keepDetails: boolean;
  onKeepDetails(keep: boolean): void;
  onApply(rows: readonly PlannedRow[]): void;
  error: string | null;
}

const FILTERS = [
  { value: 'all', label: 'All rows' },
  { value: 'errors', label: 'Errors only' },
] as const;

function figuresOf(tally: ImportTally) {
  return [
    { label: 'New', value: formatNumber(tally.new) },
    { label: 'Update', value: formatNumber(tally.update) },
    { label: 'Errors', value: formatNumber(tally.error), tone: tally.error > 0 ? ('danger' as const) : undefined },
    ...(tally.leftOut > 0 ? [{ label: 'Left out', value: formatNumber(tally.leftOut) }] : []),
  ];
}

export function ImportPreview({ open, keepDetails, onKeepDetails, onApply, error }: Props) {
  const { key, title, list, askAgain } = open;
  const chooseFile = useImportFile();
  const [filter, setFilter] = useState<'all' | 'errors'>('all');
  const rows = useRead(
    ['importPlan', key, keepDetails],
    (sql) => planImport(repositoryOn(sql), list, { keepDetails, onProgress: showingProgress() }),
    { keepPrevious: true },
  );
  if (!rows) return <ImportProgress label="Comparing with your stock" share={1} note="Nothing is saved until you apply it." />;

  const tally = tallyOf(rows);
  const kind = kindWords(list);
  const canFilter = tally.error > 0 && tally.error < rows.length;
  const header = (
    <>
      <Callout message={kind.message} detail={[kind.detail, ...list.notes].join('\n')}>
        {askAgain && <Button compact variant="secondary" label="Change my answer" onPress={askAgain} />}
      </Callout>
      <SummaryStrip figures={figuresOf(tally)} />
      {tally.repeats > 0 && (
        <Callout tone="warning" message={repeatWords(receiptsOf(rows))} detail="Apply asks whether to leave them out." />
      )}
      {list.kind !== 'items' && (keepDetails || tally.changedItems > 0) && (
        <Card>
          <Toggle
            label="Update item details"
            hint="The list has other names, codes or units than your items. Turn this off to keep yours."
            value={!keepDetails}
            onChange={(update) => onKeepDetails(!update)}
          />
        </Card>
      )}
      {canFilter && <ChipChoice label="Rows to show" options={FILTERS} value={filter} onChange={setFilter} />}
    </>
  );
  const footer =
    tally.good > 0 ? (
      <Button label={`Apply ${countOf(tally.good, 'row')}`} icon="check" onPress={() => onApply(rows)} />
    ) : (
      <Button label="Choose another file" icon="folder-open-outline" onPress={chooseFile} />
    );
  return (
    <ImportFrame list subtitle={title} footer={footer} error={error}>
      <PagedList
        header={header}
        rows={canFilter && filter === 'errors' ? rows.filter((row) => row.status === 'error') : rows}
        keyOf={(row) => row.line}
        renderRow={(row) => <PlannedRowView row={row} />}
      />
    </ImportFrame>
  );
}
