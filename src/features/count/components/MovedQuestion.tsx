import { StyleSheet } from 'react-native';

import { Button } from '@/shared/components/Button';
import { Icon } from '@/shared/components/Icon';
import { Column } from '@/shared/components/layout';
import { Panel } from '@/shared/components/Panel';
import { Tap } from '@/shared/components/Tap';
import { Txt } from '@/shared/components/Txt';
import { ROUND, SPACE } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';
import { useHue } from '@/shared/hooks/useHue';
import { formatNumber, formatSigned } from '@/shared/utils/numbers';
import { movedSince, outcomeOf, type Answer, type EnteredLine } from '@/stock/rules/count';
import { lotCaption } from '@/stock/rules/lotIdentity';

export const ANSWER_WORDS: Record<Answer, string> = {
  before: 'I counted before this movement',
  after: 'My count already includes it',
};

interface Props {
  line: EnteredLine;
  itemName: string;
  unit: string;
  answer: Answer | undefined;
  onAnswer(answer: Answer): void;
  onCountAgain(): void;
}

/** A lot whose book moved after its figure was entered. Each answer is shown with what it would leave. */
export function MovedQuestion({ line, itemName, unit, answer, onAnswer, onCountAgain }: Props) {
  const hue = useHue();
  const { color } = useTheme();
  const moved = movedSince(line);
  const story =
    `You counted ${formatNumber(line.counted ?? 0)}. After that, ${formatNumber(Math.abs(moved))} ${unit} ` +
    `${moved < 0 ? 'went out' : 'came in'}, and the book now says ${formatNumber(line.book)}.`;
  return (
    <Panel testID="moved">
      <Column gap="xxs">
        <Txt variant="strong">{itemName}</Txt>
        <Txt variant="meta">{lotCaption(line)}</Txt>
        <Txt>{story}</Txt>
      </Column>
      <Column gap="sm" role="radiogroup" aria-label={`${itemName}, ${lotCaption(line)}`}>
        {(['before', 'after'] as const).map((option) => {
          const outcome = outcomeOf(line, option);
          const chosen = option === answer;
          const result =
            outcome &&
            `Leaves ${formatNumber(outcome.counted)} · ${outcome.difference ? `adjusts by ${formatSigned(outcome.difference)}` : 'no adjustment'}`;
          return (
            <Tap
              key={option}
              role="radio"
              aria-checked={chosen}
              disabled={!outcome}
              onPress={() => onAnswer(option)}
              style={[
                styles.option,
                chosen ? { borderColor: hue.ink, backgroundColor: hue.page } : { borderColor: color.hairline },
              ]}>
              <Icon
                name={!outcome ? 'cancel' : chosen ? 'radiobox-marked' : 'radiobox-blank'}
                color={outcome ? hue.ink : color.placeholder}
              />
              <Column gap="xxs" grow>
                <Txt variant="label">{ANSWER_WORDS[option]}</Txt>
                <Txt variant="meta">{result ?? 'That cannot be, given what moved. If you did, count the lot again.'}</Txt>
              </Column>
            </Tap>
          );
        })}
      </Column>
      <Button compact variant="secondary" label="Count again" onPress={onCountAgain} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderWidth: 1.5,
    borderRadius: ROUND.control,
  },
});
