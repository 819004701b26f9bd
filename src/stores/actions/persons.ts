import { excludeItems } from '@/domain/collections';
import { normalizePersonName, resolvePersonLabel } from '@/domain/persons';

import { scanStore } from '../scanStore';
import { settingsStore } from '../settingsStore';
import { tickTrackStore } from '../tickTrackStore';

/** Returns the `personLabel` for typed text, and adds a new name to the saved people. */
export async function registerPerson(text: string | null): Promise<string | null> {
  const { persons } = settingsStore.getValue();
  const label = resolvePersonLabel(text, getKnownNames());
  if (label !== null && !persons.includes(label)) {
    await settingsStore.saveChanges({ persons: [...persons, label] });
  }
  return label;
}

export async function renamePerson(currentName: string, text: string): Promise<void> {
  const otherNames = excludeItems(getKnownNames(), [currentName]);
  const newName = resolvePersonLabel(text, otherNames) ?? normalizePersonName(text);
  const relabelItems = <Item extends { personLabel: string | null }>(items: Item[]): Item[] =>
    items
      .filter((item) => item.personLabel === currentName)
      .map((item) => ({ ...item, personLabel: newName }));

  // The list changes last, so that a rename that fails midway can be repeated.
  await scanStore.saveItems(relabelItems(scanStore.getItems()));
  await tickTrackStore.saveItems(relabelItems(tickTrackStore.getItems()));
  await settingsStore.saveChanges({
    persons: settingsStore
      .getValue()
      .persons.map((name) => (name === currentName ? newName : name)),
  });
}

/** Existing scans and tick tracks keep the name. */
export function removePerson(name: string): Promise<void> {
  const { persons } = settingsStore.getValue();
  return settingsStore.saveChanges({ persons: excludeItems(persons, [name]) });
}

/** Includes removed people who still have scans, so that adding one again reuses the spelling. */
function getKnownNames(): string[] {
  const scanLabels = scanStore.getItems().flatMap((scan) => scan.personLabel ?? []);
  return [...new Set([...settingsStore.getValue().persons, ...scanLabels])];
}
