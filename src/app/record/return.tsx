export { ReturnScreen as default } from '@/features/recordPage/ReturnScreen';
