export { WriteOffScreen as default } from '@/features/lots/WriteOffScreen';
