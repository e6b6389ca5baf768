import { array, number, object, string } from 'yup';

const instantSchema = string().datetime({ allowOffset: true });

/** What the app needs to merge and draw a case. A breakdown case has a `timeline`, an abroad case has `messages`. */
export const assistanceCaseSchema = object({
  id: string().required(),
  state: string().required(),
  version: number().required(),
  createdAt: instantSchema.required(),
  endedAt: instantSchema.nullable().defined(),
  etaAt: instantSchema.nullable(),
  timeline: array(object({ reachedAt: instantSchema.required() })),
  messages: array(object({ sentAt: instantSchema.required() })),
}).strict();
