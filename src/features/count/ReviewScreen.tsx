import { useState } from 'react';

import { LotRow } from '@/features/lots/components/LotRow';
import { Pending } from '@/shared/components/Pending';
import { useRead } from '@/providers/reads';
import { Button } from '@/shared/components/Button';
import { ask } from '@/shared/components/dialog';
import { Cluster, SectionTitle } from '@/shared/components/layout';
import { PagedList } from '@/shared/components/PagedList';
import { Row } from '@/shared/components/Row';
import { Screen } from '@/shared/components/Screen';
import { Blank } from '@/shared/components/states';
import { Txt } from '@/shared/components/Txt';
import { countOf } from '@/shared/utils/numbers';
import { lotCaption } from '@/stock/rules/lotIdentity';
import { WHOLE } from '@/stock/rules/quantity';

import { ANSWER_WORDS, MovedQuestion } from './components/MovedQuestion';
import { ResultRow } from './components/ResultRow';
import { ReviewSummary } from './components/ReviewSummary';
import { NoOpenCount } from './CountScreen';
import { readReviewFacts, type ReviewFacts } from './data/review.repository';
import { useReview } from './hooks/useReview';
import type { ReviewRow } from './reviewView';
import { COUNT_LOOK } from './types';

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
  const { view, apply, answer, countAgain } = useReview(facts);
  const nothingCounted = facts.progress.countedLots + view.zeroedLots === 0;

  async function answerForAll() {
    const choice = await ask({
      title: `Answer for ${countOf(view.moved.length, 'lot')}`,
      message: 'Each lot then shows what your answer leaves, and you can still change it.',
      choices: [
        { value: 'before', label: ANSWER_WORDS.before },
        { value: 'after', label: ANSWER_WORDS.after },
        { value: 'again', label: 'Count them again' },
      ],
    });
    if (choice === 'again') await countAgain(view.moved);
    else if (choice) answer(view.moved, choice);
  }

  function renderRow(row: ReviewRow) {
    if (row.section === 'differences') return <ResultRow result={row.result} mixUpWith={row.mixUpWith} />;
    if (row.section === 'skipped')
      return <LotRow lot={{ ...row.line, qty: row.line.book }} itemName={row.itemName} measure={{ ...WHOLE, unit: row.unit }} />;
    const { line, itemName, unit } = row;
    if (row.section === 'unreadable') {
      const clear = (
        <Button
          compact
          variant="secondary"
          label="Clear"
          spoken={`Clear ${lotCaption(line)}`}
          onPress={() => countAgain([line])}
        />
      );
      return <Row title={itemName} meta={`${lotCaption(line)}: “${line.unreadable}”`} aside={clear} />;
    }
    return (
      <MovedQuestion
        line={line}
        itemName={itemName}
        unit={unit}
        answer={view.answers[line.id]}
        onAnswer={(choice) => answer([line], choice)}
        onCountAgain={() => countAgain([line])}
      />
    );
  }

  const footer = (
    <>
      {view.refusal && (
        <Txt variant="label" centered aria-live="polite">
          {view.refusal.message}
        </Txt>
      )}
      <Button
        label="Apply"
        disabled={view.refusal !== null || nothingCounted || zeroing !== facts.zeroing}
        busy={apply.busy}
        onPress={apply.run}
      />
    </>
  );

  return (
    <Screen list {...LOOK} subtitle={facts.progress.scopeName ?? 'All items'} error={apply.error} footer={footer}>
      <PagedList
        rows={view.rows}
        header={<ReviewSummary facts={facts} view={view} zeroing={zeroing} onZeroing={onZeroing} />}
        keyOf={(row) => row.key}
        groupOf={(row) => row.section}
        renderGroupTitle={({ section }) => (
          <Cluster spread>
            <SectionTitle>{SECTION_TITLES[section]}</SectionTitle>
            {section === 'moved' && view.moved.length > 1 && (
              <Button compact variant="secondary" label="Answer for all" onPress={answerForAll} />
            )}
          </Cluster>
        )}
        renderRow={renderRow}
        empty={
          nothingCounted ? (
            <Blank
              icon={LOOK.icon}
              title="Nothing is counted yet"
              message="Go back to the sheet and enter what is on the shelf."
            />
          ) : (
            <Blank icon="check" title="Everything counted matches" message="Apply puts the count on record. No stock moves." />
          )
        }
      />
    </Screen>
  );
}
