// Longer than any transaction of an import.
const LOCK_TIMEOUT_MS = 2000;
const REDUCED_LOCK_TIMEOUT_MS = 20;
const REDUCTION_DURATION_MS = 10_000;

/**
 * better-sqlite3 blocks the event loop while it waits for the write lock. After one wait has timed out, this error
 * middleware shortens the following ones, so that writes fail at once and reads keep being served.
 */
export function createLockTimeoutGuard({ database }) {
  function setLockTimeout(timeoutMs) {
    if (database.open) {
      database.pragma(`busy_timeout = ${timeoutMs}`);
    }
  }

  let resetTimer;
  setLockTimeout(LOCK_TIMEOUT_MS);

  return (error, request, response, next) => {
    if (error.code === 'SQLITE_BUSY' && !resetTimer) {
      setLockTimeout(REDUCED_LOCK_TIMEOUT_MS);
      resetTimer = setTimeout(() => {
        resetTimer = undefined;
        setLockTimeout(LOCK_TIMEOUT_MS);
      }, REDUCTION_DURATION_MS).unref();
    }
    next(error);
  };
}
