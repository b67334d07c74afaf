import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { ensureDictionaryBuilt } from '../ensureDictionaryBuilt';
import { openNodeDatabase } from '../nodeDatabase';
import { createResponder } from '../query/createResponder';
import { runCommand } from './runCommand';

void runCommand(async () => {
  const database = openNodeDatabase(ensureDictionaryBuilt().filePath, { readOnly: true });
  const respondToLine = createResponder(database);
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    if (!process.stdout.write(`${await respondToLine(line)}\n`)) {
      await once(process.stdout, 'drain');
    }
  }
  await database.close();
});
