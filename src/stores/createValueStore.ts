import AsyncStorage from '@react-native-async-storage/async-storage';
import type { GenericSchema } from 'valibot';
import { createStore, type StoreApi } from 'zustand';

import {
  createRecordParser,
  serializeRecord,
  STORAGE_KEY_PREFIX,
  type StorageEntries,
} from './storageFormat';

export interface ValueStore<Value> {
  state: StoreApi<Value>;
  key: string;
  getValue(): Value;
  /** Uses the default when the record is absent or invalid. */
  loadEntries(entries: StorageEntries): void;
  /** Updates the state synchronously. If the write fails, restores the state and rejects. */
  saveChanges(changes: Partial<Value>): Promise<void>;
}

export function createValueStore<Value extends object>(
  name: string,
  valueSchema: GenericSchema<unknown, Value>,
  createDefault: () => Value,
): ValueStore<Value> {
  const key = STORAGE_KEY_PREFIX + name;
  const parseRecord = createRecordParser(valueSchema);
  const state = createStore<Value>(createDefault);

  return {
    state,
    key,
    getValue: state.getState,

    loadEntries(entries) {
      const json = entries.find(([entryKey]) => entryKey === key)?.[1];
      state.setState(parseRecord(json) ?? createDefault(), true);
    },

    async saveChanges(changes) {
      const previousValue = state.getState();
      const value = { ...previousValue, ...changes };
      state.setState(value, true);
      try {
        await AsyncStorage.setItem(key, serializeRecord(value));
      } catch (error) {
        if (state.getState() === value) state.setState(previousValue, true);
        throw error;
      }
    },
  };
}
