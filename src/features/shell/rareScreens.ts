// One file for all of them: code that two separately loaded files share would be loaded at the start.
export { RestoreScreen } from '@/features/backup/RestoreScreen';
export { ImportScreen } from '@/features/import/ImportScreen';
export { LabelsScreen } from '@/features/labels/LabelsScreen';
export { PartiesScreen } from '@/features/parties/PartiesScreen';
export { ReturnScreen } from '@/features/recordPage/ReturnScreen';
export { TraceScreen } from '@/features/trace/TraceScreen';
