import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { confirm } from '../components/dialog';
import { useBrowserExit } from './useBrowserExit';

/** Asks before a screen with unsaved typing is left. Call the result just before leaving with the work saved. */
export function useLeaveGuard(hasUnsavedWork: boolean): () => void {
  const navigation = useNavigation();
  const released = useRef(false);
  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    const question = { title: 'Leave without saving?', message: 'What you typed here will be lost.', cancel: 'Keep editing' };
    released.current ||= await confirm({ ...question, action: 'Leave', danger: true });
    if (released.current) navigation.dispatch(data.action);
  });
  useBrowserExit(hasUnsavedWork, () => released.current);
  return () => {
    released.current = true;
  };
}
