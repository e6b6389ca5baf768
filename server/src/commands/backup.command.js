import { Command } from 'commander';
import { loadStorageConfig } from '../config/environment.js';
import { createBackup, restoreBackup } from '../services/backup.service.js';
import { printLine, resolveArgumentPath } from './commandContext.js';

export const backupCommand = new Command('backup')
  .description('copy the data, also while the server runs')
  .argument('<directory>', 'a new or empty directory', resolveArgumentPath)
  .option('--database-only', 'leave out streets and timetables, which an import rebuilds')
  .showHelpAfterError()
  .action(async (backupDirectory, { databaseOnly }) => {
    await createBackup(loadStorageConfig(process.env), { backupDirectory, isDatabaseOnly: databaseOnly });
    printLine(`Wrote backup ${backupDirectory}`);
  });

export const restoreCommand = new Command('restore')
  .description('restore a backup while the server is stopped')
  .argument('<directory>', 'the directory that "backup" wrote', resolveArgumentPath)
  .option('--replace', 'move existing data aside')
  .showHelpAfterError()
  .action(async (backupDirectory, { replace }) => {
    const config = loadStorageConfig(process.env);
    const replacedDirectory = await restoreBackup(config, { backupDirectory, allowsReplacing: replace });
    printLine(`Restored ${backupDirectory} to ${config.dataDirectory}`);
    if (replacedDirectory) {
      printLine(`Moved the previous data to ${replacedDirectory}`);
    }
  });
