export const MAX_PERSON_NAME_LENGTH = 30;

/** The display name of a null `personLabel`. */
export const OWNER_NAME = 'Me';

export type PersonNameError = 'empty' | 'duplicate';

export function normalizePersonName(text: string): string {
  return text.normalize('NFC').trim().replace(/\s+/g, ' ');
}

/** Maps typed text to the matching entry of `persons`, to a new name, or to null for the owner. */
export function resolvePersonLabel(text: string | null, persons: string[]): string | null {
  const name = normalizePersonName(text ?? '');
  if (name === '' || isSameName(name, OWNER_NAME)) return null;

  return persons.find((person) => isSameName(person, name)) ?? name;
}

export function validatePersonName(text: string, otherPersons: string[]): PersonNameError | null {
  if (normalizePersonName(text) === '') return 'empty';

  const label = resolvePersonLabel(text, otherPersons);
  return label === null || otherPersons.includes(label) ? 'duplicate' : null;
}

function isSameName(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}
