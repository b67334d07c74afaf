import { runInForeground, spawnDevServer } from './python';

runInForeground(spawnDevServer);
