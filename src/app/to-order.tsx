export { ToOrderScreen as default } from '@/features/outlook/ToOrderScreen';
