import { program } from 'commander';
import { importCommand } from './commands/import.command.js';
import { createStaffCommand, deleteStaffCommand } from './commands/staff.command.js';
import { runMain } from './utils/runMain.js';

program.name('wegwart').description('Operates the Wegwart data in DATA_DIRECTORY');
program.addCommand(importCommand);
program.addCommand(createStaffCommand);
program.addCommand(deleteStaffCommand);

await runMain(() => program.parseAsync());
