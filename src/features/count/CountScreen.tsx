import { router } from 'expo-router';

import { Button } from '@/shared/components/Button';
import { Pending } from '@/shared/components/Pending';
import { Screen } from '@/shared/components/Screen';
import { Blank } from '@/shared/components/states';
import { useParams } from '@/shared/hooks/useParams';
import { idParam } from '@/shared/utils/navigation';

import { CountList } from './components/CountList';
import { CountStart } from './components/CountStart';
import { useCountProgress } from './hooks/useCountProgress';
import { COUNT_LOOK } from './types';

/** `/count?itemId=&lotId=` asks for a count of that item, or of all. With `resume`, it only shows the open one, so a reload never starts another. */
export function CountScreen() {
  const params = useParams<'itemId' | 'lotId' | 'resume'>();
  const progress = useCountProgress();
  const lotId = idParam(params.lotId);
  if (progress === undefined) return <Pending record={progress} what="count" look={COUNT_LOOK} />;
  if (!params.resume) {
    return (
      <CountStart
        open={progress}
        itemId={idParam(params.itemId) ?? null}
        lotId={lotId}
        onReady={(atLotId) => router.setParams({ resume: '1', lotId: atLotId })}
      />
    );
  }
  if (!progress) return <NoOpenCount />;
  return <CountList key={`${progress.id} ${progress.placeId}`} progress={progress} firstLotId={lotId} />;
}

export function NoOpenCount() {
  return (
    <Screen {...COUNT_LOOK} footer={<Button label="Count all items" onPress={() => router.replace('/count')} />}>
      <Blank icon={COUNT_LOOK.icon} title="No count is open" message="It has been applied or discarded.">
        <Button variant="secondary" label="Past counts" onPress={() => router.replace('/count/past')} />
      </Blank>
    </Screen>
  );
}
