import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/layout';
import { Screen } from '@/shared/components/Screen';
import { Busy, Progress } from '@/shared/components/states';
import { Txt } from '@/shared/components/Txt';
import { formatInstant } from '@/shared/utils/day';

import { coversAll } from '../data/progress.repository';
import { useCountStart, type CountRequest } from '../hooks/useCountStart';
import { COUNT_LOOK } from '../types';
import { progressWords } from '../words';

export function CountStart(request: CountRequest) {
  const { other, proceed } = useCountStart(request);
  const footer = other && (
    <>
      <Button label="Resume it" onPress={() => proceed.run('resume')} />
      {!coversAll(other) && <Button variant="secondary" label="Extend it to all items" onPress={() => proceed.run('widen')} />}
    </>
  );
  return (
    <Screen {...COUNT_LOOK} subtitle={other ? 'One count is open at a time' : ' '} footer={footer} error={proceed.error}>
      {other ? (
        <Card>
          <Txt variant="heading">{`A count of ${other.scopeName ?? 'all items'} is open`}</Txt>
          <Txt variant="meta">{`Started ${formatInstant(other.startedAt)}`}</Txt>
          <Progress label={progressWords(other.countedLots, other)} done={other.countedLots} total={other.listedLots} />
          <Button compact variant="secondary" label="Discard it and start again" onPress={() => proceed.run('replace')} />
        </Card>
      ) : (
        !proceed.error && <Busy />
      )}
    </Screen>
  );
}
