import { router } from 'expo-router';

import { useParams } from '@/shared/hooks/useParams';
import { goBack } from '@/shared/utils/navigation';

/** Where a saved Receive or Ship goes: to its item, or, having put an undone entry right, back to the work that it interrupted. */
export function useFinish(itemId: number): () => void {
  const { redo } = useParams<'redo'>();
  return redo ? goBack : () => router.dismissTo(`/item/${itemId}`);
}
