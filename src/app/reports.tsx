import { rareScreen } from '@/features/shell/rareScreen';

export default rareScreen('ReportsScreen');
