export { MissingScreen as default } from '@/shared/components/MissingScreen';
