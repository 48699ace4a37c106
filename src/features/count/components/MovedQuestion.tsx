import { Button } from '@/shared/components/Button';
import { ChipChoice } from '@/shared/components/Chip';
import { FieldError } from '@/shared/components/Field';
import { Cluster, Column } from '@/shared/components/layout';
import { Panel } from '@/shared/components/Panel';
import { Txt } from '@/shared/components/Txt';
import { formatInstant } from '@/shared/utils/day';
import { outcomeOf, type LineToSettle } from '@/stock/rules/count';
import { lotCaption } from '@/stock/rules/lotIdentity';
import { formatAmount, formatChange, formatQuantity } from '@/stock/rules/quantity';

import type { ReviewActions } from '../hooks/useReview';
import type { PlaceFigure } from '../types';
import { ANSWERS, fullName, movementWords, placeWords } from '../words';
import { RetypedQuestion } from './RetypedQuestion';

interface Props {
  line: LineToSettle;
  places: readonly PlaceFigure[];
  actions: ReviewActions;
}

/** A lot that moved after its figure was entered: each movement with its own answer, and what the answers leave. */
export function MovedQuestion({ line, places, actions }: Props) {
  const { later, retypedIn } = line;
  const outcome = outcomeOf(line);
  const where = places.length > 0 ? ` (${placeWords(places, line)})` : '';
  return (
    <Panel testID="moved">
      <Column gap="xxs">
        <Txt variant="strong">{line.itemName}</Txt>
        <Txt variant="meta">{lotCaption(line)}</Txt>
        <Txt>{`You counted ${formatAmount(line.counted ?? 0, line)}${where}. The book now says ${formatQuantity(line.bookQty, line)}.`}</Txt>
        {places.length > 1 && <Txt variant="meta">Answer for the place that the goods left, or went into.</Txt>}
      </Column>
      {retypedIn !== null ? (
        <RetypedQuestion lot={line} answer={null} onAnswer={(retyped) => actions.answerRetyped(line, retypedIn, retyped)} />
      ) : (
        later.map((movement) => {
          const words = [movementWords(movement.qty, line), movement.party, formatInstant(movement.at)]
            .filter(Boolean)
            .join(' · ');
          return (
            <Column gap="xs" key={movement.recordId}>
              <Txt variant="label">{words}</Txt>
              <ChipChoice
                label={`${fullName(line)}: ${words}`}
                options={ANSWERS}
                value={movement.answer}
                onChange={(answer) => actions.answer([movement], answer)}
              />
            </Column>
          );
        })
      )}
      {outcome === 'impossible' && (
        <FieldError>That would leave less than 0. Change an answer, or count the lot again.</FieldError>
      )}
      {typeof outcome === 'object' && (
        <Txt variant="strong" aria-live="polite">
          {`Leaves ${formatQuantity(outcome.result, line)} · ${outcome.difference ? `adjusts by ${formatChange(outcome.difference, line)}` : 'no adjustment'}`}
        </Txt>
      )}
      <Cluster>
        {retypedIn === null && later.length > 1 && (
          <Button compact grow variant="secondary" label="Answer for this lot" onPress={() => actions.answerTogether([line])} />
        )}
        <Button compact grow variant="quiet" label="Count again" onPress={() => actions.countAgain([line])} />
      </Cluster>
    </Panel>
  );
}
