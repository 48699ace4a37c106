// One file for all of them: code that two separately loaded files share would be loaded at the start.
export { RestoreScreen } from '@/features/backup/RestoreScreen';
export { CountRecordScreen } from '@/features/count/CountRecordScreen';
export { PastCountsScreen } from '@/features/count/PastCountsScreen';
export { WriteOffExpiredScreen } from '@/features/expiring/WriteOffExpiredScreen';
export { ImportScreen } from '@/features/import/ImportScreen';
export { ItemEditScreen } from '@/features/items/ItemEditScreen';
export { CorrectLotScreen } from '@/features/lots/CorrectLotScreen';
export { PartiesScreen } from '@/features/parties/PartiesScreen';
export { ReturnScreen } from '@/features/recordPage/ReturnScreen';
export { TraceScreen } from '@/features/trace/TraceScreen';
