export { ReviewScreen as default } from '@/features/count/ReviewScreen';
