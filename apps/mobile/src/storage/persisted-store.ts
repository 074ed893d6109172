import pLimit from 'p-limit';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from './key-value-store';

export type PersistedState<Value> = { status: 'ready'; value: Value } | { status: 'unreadable' };

/** One stored value, held in memory. Writes run in order, and the state changes only after they succeed. */
export interface PersistedStore<Value> extends Omit<StoreApi<PersistedState<Value>>, 'setState'> {
  /** Rejects when the stored value is unreadable or the write fails. */
  updateValue(transformValue: (current: Value) => Value): Promise<void>;
  /** Overwrites the stored value, also an unreadable one. */
  replaceValue(value: Value): Promise<void>;
}

interface PersistedStoreOptions<Value> {
  key: string;
  schema: z.ZodType<Value>;
  /** Used only when `key` is absent, never when its value is unreadable. */
  initialValue: Value;
}

export async function loadPersistedStore<Value>(
  keyValueStore: KeyValueStore,
  { key, schema, initialValue }: PersistedStoreOptions<Value>,
): Promise<PersistedStore<Value>> {
  const initialState = await keyValueStore.getValue(key, schema).then(
    (value): PersistedState<Value> => ({ status: 'ready', value: value ?? initialValue }),
    (): PersistedState<Value> => ({ status: 'unreadable' }),
  );
  const { setState, ...store } = createStore(() => initialState);
  const enqueueWrite = pLimit(1);

  async function writeValue(value: Value): Promise<void> {
    await keyValueStore.setValue(key, value);
    setState({ status: 'ready', value }, true);
  }

  return {
    ...store,
    replaceValue: (value) => enqueueWrite(() => writeValue(value)),
    updateValue: (transformValue) =>
      enqueueWrite(async () => {
        const state = store.getState();
        if (state.status === 'unreadable') throw new Error(`The stored value of key ${key} is unreadable`);
        const value = transformValue(state.value);
        if (value !== state.value) await writeValue(value);
      }),
  };
}
