import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { confirm } from '../components/dialog';

/** Asks before a screen with unsaved typing is left. Call the result just before leaving with the work saved. */
export function useLeaveGuard(hasUnsavedWork: boolean): () => void {
  const navigation = useNavigation();
  const released = useRef(false);
  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    const question = { title: 'Leave without saving?', message: 'What you typed here will be lost.', cancel: 'Keep editing' };
    if (released.current || (await confirm({ ...question, action: 'Leave', danger: true }))) navigation.dispatch(data.action);
  });
  return () => {
    released.current = true;
  };
}
