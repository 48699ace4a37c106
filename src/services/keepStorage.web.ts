/** Asks the browser not to clear the ledger when its disk runs low. */
export function keepStorage(): void {
  void navigator.storage?.persist().catch(() => false);
}
