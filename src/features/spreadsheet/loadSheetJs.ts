/** SheetJS loads on first use, and only through this module: code that two lazy modules share would be bundled with Home. */
export const loadSheetJs = () => import('./sheetJs');
