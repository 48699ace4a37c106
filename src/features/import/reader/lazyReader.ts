// Loaded on first use, through this one module.
export { readTable } from './file';
export { readList } from './list';
export { readTransfer } from './transfer';
