import * as v from 'valibot';

const FORMAT_VERSION = 1;
export const STORAGE_KEY_PREFIX = 'weltwise:';

/** AsyncStorage key-value pairs, as `multiGet` returns them. */
export type StorageEntries = readonly (readonly [string, string | null])[];

export function serializeRecord(data: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

/** The parser returns null for a corrupt record or an unknown format version. */
export function createRecordParser<Data>(
  dataSchema: v.GenericSchema<unknown, Data>,
): (json: string | null | undefined) => Data | null {
  const recordSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ formatVersion: v.literal(FORMAT_VERSION), data: dataSchema }),
  );
  return (json) => {
    const parsed = v.safeParse(recordSchema, json);
    return parsed.success ? (parsed.output.data as Data) : null;
  };
}
