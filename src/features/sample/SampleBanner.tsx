import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';

import { useRemoveSamples } from './hooks/useRemoveSamples';

export function SampleBanner() {
  const remove = useRemoveSamples();
  return (
    <Callout inline icon="flask-outline" message="Sample stock">
      <Button compact variant="secondary" label="Remove sample data" onPress={remove} />
    </Callout>
  );
}
