import { createBackup, restoreBackup } from './backup.js';

const [command, backupDirectory] = process.argv.slice(2);
const dataDirectory = process.env.DATA_DIRECTORY;

try {
  if (!dataDirectory || !backupDirectory) {
    throw new Error(`Usage: DATA_DIRECTORY=<directory> npm run ${command} -- <backup directory>`);
  }
  if (command === 'restore') {
    await restoreBackup(backupDirectory, dataDirectory);
    console.log(`Restored "${backupDirectory}" to "${dataDirectory}"`);
  } else {
    await createBackup(dataDirectory, backupDirectory);
    console.log(`Saved "${dataDirectory}" to "${backupDirectory}"`);
  }
} catch (error) {
  console.error(String(error));
  process.exitCode = 1;
}
