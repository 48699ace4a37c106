/** A code acts again only after it has been out of the camera's sight for this long. */
export const CODE_AWAY_MS = 2000;
/** Longer text is no product, case or lot code. A GS1 link with every field filled in is far shorter. */
export const MAX_CODE_LENGTH = 1000;
