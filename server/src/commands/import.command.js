import { Presets, SingleBar } from 'cli-progress';
import { Argument, Command, InvalidArgumentError } from 'commander';
import { IMPORT_KINDS, runImport } from '../importers/index.js';
import { printLine, resolveArgumentPath, runWithContext } from './commandContext.js';

function collectAssignment(assignment, assignments) {
  const match = /^([^=]+)=(.*)$/s.exec(assignment);
  if (!match) {
    throw new InvalidArgumentError('Expected name=value.');
  }
  return { ...assignments, [match[1]]: match[2] };
}

async function importWithProgress(context, kind, options) {
  const progressBar = new SingleBar(
    { format: '{phase} {bar} {percentage}%', noTTYOutput: true, clearOnComplete: true },
    Presets.legacy,
  );
  function showProgress({ phase, completed, total }) {
    if (!progressBar.isActive) {
      progressBar.start(total, completed, { phase });
    }
    progressBar.setTotal(total);
    progressBar.update(completed, { phase });
  }

  try {
    return await runImport(context, kind, { ...options, onProgress: showProgress });
  } finally {
    progressBar.stop();
  }
}

export const importCommand = new Command('import')
  .description('import a data file')
  .addArgument(new Argument('<kind>').choices(IMPORT_KINDS))
  .argument('<file>', 'the file to import', resolveArgumentPath)
  .option('--field <name=column>', 'read a field from a column of another name', collectAssignment)
  .option('--set <name=value>', 'give a field one value for every row', collectAssignment)
  .option('--source <name>', "whose rows the file replaces (default: the file's name)")
  .option('--allow-removals', "allow removing over a fifth of the source's rows")
  .action(async (kind, filePath, { field, set, source, allowRemovals }) => {
    const options = { filePath, source, fieldMap: field, constants: set, allowRemovals };
    const { counts, notices } = await runWithContext(context => importWithProgress(context, kind, options));
    notices.forEach(printLine);
    Object.entries(counts).forEach(([label, count]) => printLine(`${label}: ${count}`));
  });
