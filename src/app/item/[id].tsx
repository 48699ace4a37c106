export { ItemScreen as default } from '@/features/itemPage/ItemScreen';
