export { WriteOffExpiredScreen as default } from '@/features/expiring/WriteOffExpiredScreen';
