export { CorrectLotScreen as default } from '@/features/lots/CorrectLotScreen';
