import createLimit from 'p-limit';
import type { z } from 'zod';
import type { StateStorage } from 'zustand/middleware';

/** Null stands for an absent record. */
export interface StoredRecord<Value> {
  readRecord: () => Promise<Value | null>;
  writeRecord: (value: Value | null) => Promise<unknown>;
  updateRecord: (
    getValue: (stored: Value | null) => Value | null,
  ) => Promise<unknown>;
}

/**
 * One JSON value whose operations run in call order. They never reject: without
 * working storage, a session lasts as long as the app stays open.
 */
export function createStoredRecord<Value>(
  storage: StateStorage,
  key: string,
  schema: z.ZodType<Value>,
): StoredRecord<Value> {
  const enqueueTask = createLimit(1);

  function enqueueOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result | null> {
    return enqueueTask(operation).catch(() => null);
  }

  async function readValue(): Promise<Value | null> {
    try {
      return schema.parse(JSON.parse((await storage.getItem(key)) ?? ''));
    } catch {
      return null;
    }
  }

  async function writeValue(value: Value | null): Promise<void> {
    await (value === null
      ? storage.removeItem(key)
      : storage.setItem(key, JSON.stringify(value)));
  }

  return {
    readRecord: () => enqueueOperation(readValue),
    writeRecord: (value) => enqueueOperation(() => writeValue(value)),
    updateRecord: (getValue) =>
      enqueueOperation(async () => writeValue(getValue(await readValue()))),
  };
}
