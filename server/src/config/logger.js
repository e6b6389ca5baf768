import pino from 'pino';

const MAX_BUFFERED_BYTES = 1024 * 1024;

/** Writes JSON lines to standard output. While that fails, as on a full disk, lines over the buffer are dropped. */
export function createLogger({ logLevel }) {
  const destination = pino.destination({ maxLength: MAX_BUFFERED_BYTES });
  // Without a listener, a failed write would end the process.
  destination.on('error', () => {});
  // A full buffer is retried only by a write that fits into it.
  destination.on('drop', () => destination.write(''));
  return pino({ level: logLevel }, destination);
}
