/** Turns the address of a file that another app hands over into the route that opens it. Other links pass unchanged. */
export function redirectSystemPath({ path }: { path: string }): string {
  if (!/^(file|content):/i.test(path)) return path;
  try {
    // Android knows a `content://` address only with its own escapes in place.
    return `/${/\.zaego$/i.test(path) ? 'restore' : 'import'}?uri=${encodeURIComponent(path)}`;
  } catch {
    // An error here would crash the app.
    return '/import';
  }
}
