import { runExpo } from './run';

// One dev server serves the browser and a phone.
runExpo(['start', '--web', ...process.argv.slice(2)], { APP_VARIANT: 'development' });
