import { router } from 'expo-router';

import { Button } from '@/shared/components/Button';

/** Counts an item, with the list opened at `lotId` where that is given. */
export function CountButton(params: { itemId: number; lotId?: number }) {
  return (
    <Button
      compact
      grow
      variant="secondary"
      icon="clipboard-check-outline"
      label="Count"
      onPress={() => router.push({ pathname: '/count', params })}
    />
  );
}
