import { runInForeground, spawnPython } from './python';

runInForeground(() => spawnPython(process.argv.slice(2)));
