export { PartiesScreen as default } from '@/features/parties/PartiesScreen';
