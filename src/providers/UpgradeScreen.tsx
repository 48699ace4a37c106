import { Progress } from '@/shared/components/states';

import { WholeScreen } from './FailureScreen';

export function UpgradeScreen({ share }: { share: number }) {
  return (
    <WholeScreen
      icon="database-arrow-up-outline"
      title="Upgrading your stock"
      message="This happens once, and takes longer with a long history. Closing the app loses nothing.">
      <Progress label="Upgrading" done={share} total={1} />
    </WholeScreen>
  );
}
