// A phone's list needs neither of these; listFrame.web.tsx says why the web build's does.
export const CellFrame = undefined;
export const ROWS_STYLE = undefined;
