export { CountRecordScreen as default } from '@/features/count/CountRecordScreen';
