import { router } from 'expo-router';

import { IconButton } from '@/shared/components/Button';

/** In the header of Receive and Ship: back to the choice of item, with the memo kept. */
export function ChangeItemButton({ form, memo }: { form: '/receive' | '/ship'; memo: string }) {
  return (
    <IconButton
      onHeader
      icon="swap-horizontal"
      label="Change item"
      onPress={() => router.replace({ pathname: form, params: { memo } })}
    />
  );
}
