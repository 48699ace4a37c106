import { router } from 'expo-router';

import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/layout';
import { Progress } from '@/shared/components/states';
import { Txt } from '@/shared/components/Txt';

import { useCountProgress } from '../hooks/useCountProgress';
import { OPEN_COUNT_ROUTE } from '../types';
import { progressWords } from '../words';

/** For Home: the open count, if there is one. */
export function OpenCountCard() {
  const progress = useCountProgress();
  if (!progress) return null;
  const { scopeName, countedLots, listedLots } = progress;
  return (
    <Card>
      <Txt variant="heading">{`Counting ${scopeName ?? 'all items'}`}</Txt>
      <Progress label={progressWords(countedLots, progress)} done={countedLots} total={listedLots} />
      <Button compact variant="secondary" label="Resume" onPress={() => router.push(OPEN_COUNT_ROUTE)} />
    </Card>
  );
}
