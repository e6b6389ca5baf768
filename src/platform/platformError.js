/** An expected failure of a device feature. Callers branch on `code`. */
export class PlatformError extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}
