import { router } from 'expo-router';

/** Back, or Home where a link opened this screen directly. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** A route parameter as a row key. One that is present but no key gives 0, which no record has. */
export function idParam(param: string | undefined): number | undefined {
  return param ? (/^\d{1,15}$/.test(param) ? Number(param) : 0) : undefined;
}
