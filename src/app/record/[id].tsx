export { RecordScreen as default } from '@/features/recordPage/RecordScreen';
