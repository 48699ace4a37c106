export { separatedRows, workbookGrids } from './library/readGrids';
export { unpackWorkbook } from './library/unpackWorkbook';
export { workbookBytes } from './library/workbookBytes';
