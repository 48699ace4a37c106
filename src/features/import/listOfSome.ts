const LISTED_AT_MOST = 8;

/** "2, 4, 5", or the first few "and 12 more". */
export function listOfSome(things: readonly (string | number)[]): string {
  const more = things.length - LISTED_AT_MOST;
  return things.slice(0, LISTED_AT_MOST).join(', ') + (more > 0 ? ` and ${more} more` : '');
}
