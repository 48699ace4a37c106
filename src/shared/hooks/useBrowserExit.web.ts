import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect } from 'react';

/** The browser's Back resets the navigator without asking it, so while `guarded` this turns it into the app's own Back. */
export function useBrowserExit(guarded: boolean, isReleased: () => boolean): void {
  const navigation = useNavigation();
  const focused = useIsFocused();
  useEffect(() => {
    if (!guarded || !focused) return;
    const ownPath = `/${navigation.getState()?.routes.at(-1)?.name}`;
    let returning = false;
    function onPopState(event: PopStateEvent) {
      if (isReleased() || (!returning && location.pathname === ownPath)) return;
      event.stopImmediatePropagation();
      returning = !returning;
      if (returning) history.forward();
      else navigation.goBack();
    }
    addEventListener('popstate', onPopState, true);
    return () => removeEventListener('popstate', onPopState, true);
  }, [guarded, focused, navigation, isReleased]);
}
