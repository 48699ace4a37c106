import { runExpo } from '../run';

// Outside its dev server, this is the command with which Expo writes the types of the app's routes.
runExpo(['customize', 'tsconfig.json']);
