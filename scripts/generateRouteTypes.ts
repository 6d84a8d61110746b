import { runExpo } from './spawnExpo';

// Expo's documented way to write .expo/types without starting the dev server.
void runExpo(['customize', 'tsconfig.json']);
