export { PastCountsScreen as default } from '@/features/count/PastCountsScreen';
