import AsyncStorage from '@react-native-async-storage/async-storage';
import type { GenericSchema } from 'valibot';
import { createStore, type StoreApi } from 'zustand';

import {
  createRecordParser,
  serializeRecord,
  STORAGE_KEY_PREFIX,
  type StorageEntries,
} from './storageFormat';

export interface CollectionStore<Item> {
  state: StoreApi<ReadonlyMap<string, Item>>;
  keyPrefix: string;
  getItem(id: string): Item | undefined;
  getItems(): Item[];
  /** Skips invalid records and leaves them in storage. */
  loadEntries(entries: StorageEntries): void;
  /** Updates the state synchronously. If the write fails, restores the state and rejects. */
  saveItems(items: Item[]): Promise<void>;
  /** Updates the state without writing, for use after storage has refused a write. */
  setUnsavedItem(item: Item): void;
  deleteItems(ids: string[]): Promise<void>;
}

/** One AsyncStorage key per item, so the cost of a write is independent of the item count. */
export function createCollectionStore<Item extends { id: string }>(
  name: string,
  itemSchema: GenericSchema<unknown, Item>,
): CollectionStore<Item> {
  const keyPrefix = `${STORAGE_KEY_PREFIX}${name}:`;
  const parseRecord = createRecordParser(itemSchema);
  const state = createStore<ReadonlyMap<string, Item>>(() => new Map());

  function updateState(applyChanges: (itemsById: Map<string, Item>) => void): void {
    const itemsById = new Map(state.getState());
    applyChanges(itemsById);
    state.setState(itemsById, true);
  }

  function restoreItems(failedItems: Item[], previousState: ReadonlyMap<string, Item>): void {
    updateState((itemsById) => {
      for (const item of failedItems) {
        const hasNewerChange = itemsById.get(item.id) !== item;
        if (hasNewerChange) continue;

        const previousItem = previousState.get(item.id);
        if (previousItem) itemsById.set(item.id, previousItem);
        else itemsById.delete(item.id);
      }
    });
  }

  return {
    state,
    keyPrefix,
    getItem: (id) => state.getState().get(id),
    getItems: () => [...state.getState().values()],

    loadEntries(entries) {
      const itemsById = new Map<string, Item>();
      for (const [key, json] of entries) {
        const item = key.startsWith(keyPrefix) ? parseRecord(json) : null;
        if (item) itemsById.set(item.id, item);
      }
      state.setState(itemsById, true);
    },

    async saveItems(items) {
      if (items.length === 0) return;

      const previousState = state.getState();
      updateState((itemsById) => items.forEach((item) => itemsById.set(item.id, item)));
      try {
        await AsyncStorage.multiSet(
          items.map((item) => [keyPrefix + item.id, serializeRecord(item)]),
        );
      } catch (error) {
        restoreItems(items, previousState);
        throw error;
      }
    },

    setUnsavedItem(item) {
      updateState((itemsById) => itemsById.set(item.id, item));
    },

    async deleteItems(ids) {
      if (ids.length === 0) return;

      await AsyncStorage.multiRemove(ids.map((id) => keyPrefix + id));
      updateState((itemsById) => ids.forEach((id) => itemsById.delete(id)));
    },
  };
}
