import { router } from 'expo-router';

import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/layout';
import { Progress } from '@/shared/components/states';
import { Txt } from '@/shared/components/Txt';

import { progressWords, useCountProgress } from '../hooks/useCountProgress';

/** For Home: the open count, if there is one. */
export function OpenCountCard() {
  const progress = useCountProgress();
  if (!progress) return null;
  return (
    <Card>
      <Txt variant="heading">{`Counting ${progress.scopeName ?? 'all items'}`}</Txt>
      <Progress label={progressWords(progress)} done={progress.countedLots} total={progress.sheetLots} />
      <Button compact hue="sky" label="Resume" onPress={() => router.push('/count?sheet=open')} />
    </Card>
  );
}
