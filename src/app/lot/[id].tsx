export { LotScreen as default } from '@/features/lotPage/LotScreen';
