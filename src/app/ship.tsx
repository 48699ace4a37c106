export { ShipScreen as default } from '@/features/ship/ShipScreen';
