import { OperatorError } from '../errors.js';
import { isStorageFailure } from './storageFailure.js';

/** Returns the message for a cause that the operator can fix, or undefined for a bug. */
function getOperatorMessage(error) {
  if (isStorageFailure(error)) {
    return `Storage is unavailable (${error.code}): ${error.message}`;
  }
  return error instanceof OperatorError || error.syscall ? error.message : undefined;
}

/** Runs an entry point. A cause that the operator can fix ends the process with its message and exit code 1. */
export async function runMain(main) {
  try {
    await main();
  } catch (error) {
    const message = getOperatorMessage(error);
    if (message === undefined) {
      throw error;
    }
    process.stderr.write(`${message}\n`);
    process.exitCode = 1;
  }
}
