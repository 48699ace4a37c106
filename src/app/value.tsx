export { ValueScreen as default } from '@/features/value/ValueScreen';
