/** A phone never clears an app's documents by itself. The web build has to ask for that. */
export function keepStorage(): void {}
