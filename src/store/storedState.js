import { array, mixed, number, object, string } from 'yup';
import { assistanceCaseSchema } from '../utils/assistanceCaseSchema';

const textSchema = string().defined();
const idempotencyKeySchema = string().required();
const cacheEntrySchema = object({ data: mixed().required(), loadedAtMs: number().required() }).strict();

/** The stored values that a call for help reads, by slice and key. Any other value is checked for its type alone. */
const STORED_VALUE_SCHEMAS = {
  abroad: {
    draft: object({ idempotencyKey: idempotencyKeySchema, answers: object().required() }).nullable(),
    unsentMessages: array(object({ idempotencyKey: idempotencyKeySchema, text: textSchema }).required()),
  },
  breakdown: {
    draft: object({
      idempotencyKey: idempotencyKeySchema,
      savedAtMs: number().required(),
      values: object({ locationDescription: textSchema, phone: textSchema, note: textSchema }).required(),
    }).nullable(),
  },
  cases: { abroad: array(assistanceCaseSchema), breakdown: array(assistanceCaseSchema) },
  location: { lastKnownPosition: object({ lat: number().required(), lng: number().required() }).nullable() },
  responseCache: {
    entries: object().test(entries =>
      Object.values(entries ?? {}).every(entry => cacheEntrySchema.isValidSync(entry)),
    ),
  },
  session: { accountEmail: string().nullable() },
};

const getTypeTag = value => Object.prototype.toString.call(value);

/** A redux-persist `stateReconciler`. A stored value of the wrong shape gives way to its initial value. */
export function mergeStoredState(storedState, originalState, initialState, { key: sliceName }) {
  const validEntries = Object.entries(storedState).filter(([key, value]) => {
    const schema = STORED_VALUE_SCHEMAS[sliceName]?.[key];
    if (schema) {
      return schema.isValidSync(value, { strict: true });
    }
    return initialState[key] === null || getTypeTag(value) === getTypeTag(initialState[key]);
  });
  return { ...initialState, ...Object.fromEntries(validEntries) };
}
