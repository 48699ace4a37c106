/** A phone's decoder is built into the app, and needs no preparing. */
export async function prepareDecoder(): Promise<void> {}
