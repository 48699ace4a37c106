// A phone has no way out of a screen that the navigator does not see. The web build has, and guards it.

export function watchBrowserExit(): void {}

export function useBrowserExit(_guarded: boolean, _isReleased: () => boolean): void {}
