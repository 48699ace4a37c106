// Loaded on first use, through this one module: code that two lazy modules share would be bundled with Home.
export { workbookBytes } from './workbookBytes';

export { readTable } from './reader/file';
export { readList } from './reader/list';
export { readTransfer } from './reader/transfer';
