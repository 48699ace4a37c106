import { useState, type ReactElement } from 'react';

import { useSettings, useToday } from '@/providers/CalendarProvider';
import type { Pages } from '@/providers/reads';
import { printer } from '@/services/print/printer';
import { Button } from '@/shared/components/Button';
import { Cluster, SectionTitle } from '@/shared/components/layout';
import { PagedList } from '@/shared/components/PagedList';
import { Screen } from '@/shared/components/Screen';
import { useAction } from '@/shared/hooks/useAction';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { countOf } from '@/shared/utils/numbers';
import { accepted, Refusal } from '@/stock/refusal';

import type { LabelLot } from '../data/labels.repository';
import { labelPages } from '../labelPages';
import { readLabelRun } from '../labelRun';
import { LABELS_LOOK } from '../look';
import { LABELS_PER_PAGE, pagesNeeded, paperNamed } from '../paper';
import { CopiesRow } from './CopiesRow';
import { LabelPreview } from './LabelPreview';
import { PaperCard } from './PaperCard';

interface Props {
  title: string;
  pages: Pages<LabelLot>;
  /** The lots are of several items. */
  mixed?: boolean;
  empty: ReactElement;
}

export function LabelsForm({ title, pages, mixed = false, empty }: Props) {
  const today = useToday();
  const paper = paperNamed(useSettings().labelPaper);
  const lots = pages.rows ?? [];
  const [copies, setCopies] = useState<{ typed: Record<number, string>; cleared?: true }>({ typed: {} });
  const [used, setUsed] = useState('');
  // One each, unless that would print lots which have not been on the screen.
  const usual = copies.cleared || lots.length > LABELS_PER_PAGE ? '' : '1';
  const copiesOf = (lot: LabelLot) => copies.typed[lot.id] ?? usual;
  const run = readLabelRun(lots, copiesOf, used);
  const ready = run instanceof Refusal || run.total === 0 ? null : run;
  const previewed = ready?.lots[0]?.lot ?? lots[0];

  const [printed, setPrinted] = useState(copies);
  useLeaveGuard(copies !== printed && Object.keys(copies.typed).length > 0);

  const print = useAction(async () => {
    await printer.offer(`labels-${today}`, labelPages({ ...accepted(run), paper }));
    setPrinted(copies);
  });
  const printLabel = ready
    ? `Print ${countOf(ready.total, 'label')} on ${countOf(pagesNeeded(ready.total, ready.skipped), 'sheet')}`
    : 'Print labels';

  return (
    <Screen
      {...LABELS_LOOK}
      list
      title={title}
      subtitle={LABELS_LOOK.title}
      error={run instanceof Refusal ? run.message : print.error}
      footer={
        previewed && <Button icon="printer-outline" label={printLabel} disabled={!ready} busy={print.busy} onPress={print.run} />
      }>
      <PagedList
        {...pages}
        keyOf={(lot) => lot.id}
        header={
          previewed && (
            <>
              <LabelPreview lot={previewed} />
              <PaperCard paper={paper} used={used} onUsedChange={setUsed} />
              <Cluster spread>
                <SectionTitle>Lots and copies</SectionTitle>
                <Button compact variant="quiet" label="Clear all" onPress={() => setCopies({ typed: {}, cleared: true })} />
              </Cluster>
            </>
          )
        }
        renderRow={(lot) => (
          <CopiesRow
            lot={lot}
            named={mixed}
            typed={copiesOf(lot)}
            onChange={(text) => setCopies((last) => ({ ...last, typed: { ...last.typed, [lot.id]: text } }))}
          />
        )}
        empty={empty}
      />
    </Screen>
  );
}
