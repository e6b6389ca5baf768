import { OperatorError } from '../../errors.js';

/** A value that cannot be read. The message completes a sentence about the value: "is not a number". */
export class ValueError extends Error {}

/** Runs `parseValue`, and turns its ValueError into an OperatorError that starts with `describeValue()`. */
export function parseOrExplain(parseValue, describeValue) {
  try {
    return parseValue();
  } catch (error) {
    if (error instanceof ValueError) {
      throw new OperatorError(`${describeValue()} ${error.message}`);
    }
    throw error;
  }
}
