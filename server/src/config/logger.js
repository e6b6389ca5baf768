import pino from 'pino';

const MAX_BUFFERED_BYTES = 1024 * 1024;

/** Writes JSON lines to standard output. While that fails, as on a full disk, lines over the buffer are dropped. */
export function createLogger({ logLevel }) {
  const destination = pino.destination({ maxLength: MAX_BUFFERED_BYTES });
  let hasLastWriteFailed = false;
  destination.on('error', () => {
    hasLastWriteFailed = true;
  });
  destination.on('write', () => {
    hasLastWriteFailed = false;
  });
  // A full buffer is retried only by a write that fits into it.
  destination.on('drop', () => destination.write(''));
  // pino's own exit handler would retry a failing write forever.
  process.prependListener('exit', () => hasLastWriteFailed && destination.destroy());
  return pino({ level: logLevel }, destination);
}
