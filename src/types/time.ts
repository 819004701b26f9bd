import * as v from 'valibot';

export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

export const calendarDateSchema = v.pipe(v.string(), v.isoDate());
/** `yyyy-MM-dd`, with no time zone. Lexical order is chronological order. */
export type CalendarDate = v.InferOutput<typeof calendarDateSchema>;
