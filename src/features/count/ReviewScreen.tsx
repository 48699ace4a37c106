import { useState } from 'react';

import { LotRow } from '@/features/lots/components/LotRow';
import { useRead } from '@/providers/reads';
import { Button } from '@/shared/components/Button';
import { Cluster, SectionTitle } from '@/shared/components/layout';
import { PagedList } from '@/shared/components/PagedList';
import { Pending } from '@/shared/components/Pending';
import { Row } from '@/shared/components/Row';
import { Screen } from '@/shared/components/Screen';
import { Blank } from '@/shared/components/states';
import { Txt } from '@/shared/components/Txt';
import { lotCaption } from '@/stock/rules/lotIdentity';

import { MovedQuestion } from './components/MovedQuestion';
import { ResultRow } from './components/ResultRow';
import { ReviewSummary } from './components/ReviewSummary';
import { NoOpenCount } from './CountScreen';
import { readReviewFacts, type ReviewFacts } from './data/review.repository';
import { useReview } from './hooks/useReview';
import { viewReview, type ReviewRow } from './reviewView';
import { COUNT_LOOK } from './types';
import { fullName, headerOf } from './words';

const LOOK = { ...COUNT_LOOK, title: 'Review' };

const SECTION_TITLES: Record<ReviewRow['section'], string> = {
  unreadable: 'Entries that cannot be read',
  moved: 'Moved after you counted',
  skipped: 'Not set to zero: received since the count began',
  differences: 'Differences',
};

export function ReviewScreen() {
  const [zeroing, setZeroing] = useState(false);
  const facts = useRead(['countReview', zeroing], (sql) => readReviewFacts(sql, zeroing), { keepPrevious: true });
  if (facts === undefined) return <Pending record={facts} what="count" look={LOOK} />;
  return facts ? <Review facts={facts} zeroing={zeroing} onZeroing={setZeroing} /> : <NoOpenCount />;
}

function Review({ facts, zeroing, onZeroing }: { facts: ReviewFacts; zeroing: boolean; onZeroing(zeroing: boolean): void }) {
  const actions = useReview(facts);
  const { apply } = actions;
  const { progress, plan, placeFigures } = facts;
  const view = viewReview(facts);
  const nothingCounted = progress.countedLots + plan.zeroed.length === 0;

  function renderRow(row: ReviewRow) {
    if (row.section === 'differences') return <ResultRow result={row.result} mixUpWith={row.mixUpWith} />;
    if (row.section === 'skipped') {
      return <LotRow lot={{ ...row.line, qty: row.line.bookQty }} itemName={row.line.itemName} measure={row.line} />;
    }
    const { line } = row;
    if (row.section === 'moved') return <MovedQuestion line={line} places={placeFigures.get(line.id) ?? []} actions={actions} />;
    const clear = (
      <Button
        compact
        variant="secondary"
        label="Clear"
        spoken={`Clear ${fullName(line)}`}
        onPress={() => actions.clearUnreadable(line)}
      />
    );
    return <Row title={line.itemName} meta={`${lotCaption(line)}: “${line.unreadable}”`} aside={clear} />;
  }

  const footer = (
    <>
      {plan.refusal && (
        <Txt variant="label" centered aria-live="polite">
          {plan.refusal.message}
        </Txt>
      )}
      <Button
        label="Apply"
        disabled={plan.refusal !== null || nothingCounted || zeroing !== facts.zeroing}
        busy={apply.busy}
        onPress={apply.run}
      />
    </>
  );

  return (
    <Screen list {...LOOK} {...headerOf(LOOK.title, progress.scopeName)} error={apply.error} footer={footer}>
      <PagedList
        rows={view.rows}
        header={<ReviewSummary facts={facts} view={view} zeroing={zeroing} onZeroing={onZeroing} />}
        keyOf={(row) => row.key}
        groupOf={(row) => row.section}
        renderGroupTitle={({ section }) => (
          <Cluster spread>
            <SectionTitle>{SECTION_TITLES[section]}</SectionTitle>
            {section === 'moved' && view.moved.length > 1 && (
              <Button compact variant="secondary" label="Answer for all" onPress={() => actions.answerTogether(view.moved)} />
            )}
          </Cluster>
        )}
        renderRow={renderRow}
        empty={
          nothingCounted ? (
            <Blank
              icon={LOOK.icon}
              title="Nothing is counted yet"
              message="Go back to the list and enter what is on the shelf."
            />
          ) : (
            <Blank icon="check" title="Everything counted matches" message="Apply puts the count on record. No stock moves." />
          )
        }
      />
    </Screen>
  );
}
