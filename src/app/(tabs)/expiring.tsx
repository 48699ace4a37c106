export { ExpiringScreen as default } from '@/features/expiring/ExpiringScreen';
