import { ensureDictionaryBuilt } from '../ensureDictionaryBuilt';
import { runCommand } from './runCommand';

void runCommand(() => {
  const { fileName, sizeBytes } = ensureDictionaryBuilt();
  console.error(`Dictionary: ${fileName}, ${(sizeBytes / 1e6).toFixed(1)} MB`);
});
