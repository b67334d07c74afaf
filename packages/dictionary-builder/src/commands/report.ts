import { ensureDictionaryBuilt } from '../ensureDictionaryBuilt';
import { openNodeDatabase } from '../nodeDatabase';
import { createReport } from '../query/createReport';
import { runCommand } from './runCommand';

void runCommand(async () => {
  const { filePath, sizeBytes } = ensureDictionaryBuilt();
  const database = openNodeDatabase(filePath, { readOnly: true });
  console.log(JSON.stringify(await createReport(database, sizeBytes)));
  await database.close();
});
