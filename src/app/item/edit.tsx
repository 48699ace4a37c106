export { ItemEditScreen as default } from '@/features/items/ItemEditScreen';
