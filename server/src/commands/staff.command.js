import { Command } from 'commander';
import { createStaffAccount, deleteStaffAccount } from '../services/staffAccount.service.js';
import { printLine, runWithContext } from './commandContext.js';

export const createStaffCommand = new Command('create-staff')
  .description('create an account for the console and print its password')
  .argument('<email>', 'the address to sign in with')
  .option('--name <name>', 'the name recorded with each action (default: the address)')
  .showHelpAfterError()
  .action(async (emailText, { name }) => {
    const { email, password } = await runWithContext(context =>
      createStaffAccount(context, { emailText, displayName: name }),
    );
    printLine(`Created staff account ${email}`);
    printLine(`Password (shown only now): ${password}`);
  });

export const deleteStaffCommand = new Command('delete-staff')
  .description('delete an account of the console')
  .argument('<email>', "the account's address")
  .action(async emailText => {
    await runWithContext(context => deleteStaffAccount(context, emailText));
    printLine(`Deleted staff account ${emailText}`);
  });
