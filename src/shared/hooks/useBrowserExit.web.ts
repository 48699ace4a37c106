import { useIsFocused, useNavigation, useRoute } from 'expo-router';
import { useEffect } from 'react';

let guard: { path: string; isReleased(): boolean; goBack(): void } | null = null;

/**
 * The browser's Back resets the navigator without asking it. For a guarded screen, this steps forward again and uses the
 * app's own Back. Call it before the router starts, since listeners on the window run in the order they were added.
 */
export function watchBrowserExit(): void {
  let returning = false;
  addEventListener('popstate', (event) => {
    if (!returning && (!guard || guard.isReleased() || location.pathname === guard.path)) return;
    event.stopImmediatePropagation();
    returning = !returning;
    if (returning) history.forward();
    else guard?.goBack();
  });
  addEventListener('beforeunload', (event) => guard && !guard.isReleased() && event.preventDefault());
}

export function useBrowserExit(guarded: boolean, isReleased: () => boolean): void {
  const navigation = useNavigation();
  const { name } = useRoute();
  const focused = useIsFocused();
  useEffect(() => {
    if (!guarded || !focused) return;
    guard = { path: `/${name}`, isReleased, goBack: navigation.goBack };
    return () => void (guard = null);
  }, [guarded, focused, name, navigation, isReleased]);
}
