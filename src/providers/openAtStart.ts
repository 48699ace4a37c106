import { openLedger } from './openLedger';

// AppProviders waits for the same opening, and shows its failure.
openLedger().catch(() => undefined);
