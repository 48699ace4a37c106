import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { confirmLeaving } from '../components/dialog';
import { useBrowserExit } from './useBrowserExit';

/**
 * Asks before a screen with unsaved typing is left. Call the result just before leaving with the work saved. A form with steps
 * of its own gives `mayLeave`, which is told whether this is a plain Back.
 */
export function useLeaveGuard(
  hasUnsavedWork: boolean,
  mayLeave: (goingBack: boolean) => Promise<boolean> = confirmLeaving,
): () => void {
  const navigation = useNavigation();
  const released = useRef(false);
  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    if (!released.current) released.current = await mayLeave(data.action.type === 'GO_BACK' || data.action.type === 'POP');
    if (released.current) navigation.dispatch(data.action);
  });
  useBrowserExit(hasUnsavedWork, () => released.current);
  return () => {
    released.current = true;
  };
}

/** The same for a sheet. Gives its `onClose`, which asks first. */
export function useSheetGuard(hasUnsavedWork: boolean, onClose: () => void): () => Promise<void> {
  useLeaveGuard(hasUnsavedWork);
  return async () => {
    if (!hasUnsavedWork || (await confirmLeaving())) onClose();
  };
}
