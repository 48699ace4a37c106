export function restartApp(): void {
  location.assign('/');
}
