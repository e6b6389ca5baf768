import { program } from 'commander';
import { backupCommand, restoreCommand } from './commands/backup.command.js';
import { importCommand } from './commands/import.command.js';
import { createStaffCommand, deleteStaffCommand } from './commands/staff.command.js';
import { runMain } from './utils/runMain.js';

program.name('wegwart').description('Operates the Wegwart data in DATA_DIRECTORY');
program.addCommand(importCommand);
program.addCommand(createStaffCommand);
program.addCommand(deleteStaffCommand);
program.addCommand(backupCommand);
program.addCommand(restoreCommand);

await runMain(() => program.parseAsync());
