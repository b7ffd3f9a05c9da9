import { randomUUID } from 'expo-crypto';
import { isTransientError } from '../../services/api/ApiError.ts';

interface RecordOperations<Saved> {
  /** Returns the stored record unchanged if `id` exists. */
  createRecord: (id: string) => Promise<Saved>;
  updateRecord: (saved: Saved) => Promise<Saved>;
}

/** Creates one record however often a form is submitted, and keeps what was edited between attempts. */
export class RecordCreation {
  readonly #attemptsByParent = new Map<
    string,
    { id: string; sentValues: Set<string> }
  >();

  /** `parentKey` names what an update can't change, so each one gets a record of its own. */
  async saveRecord<Saved>(
    parentKey: string,
    values: object,
    { createRecord, updateRecord }: RecordOperations<Saved>,
  ): Promise<Saved> {
    const attempts = this.#attemptsByParent.get(parentKey) ?? {
      id: randomUUID(),
      sentValues: new Set<string>(),
    };
    this.#attemptsByParent.set(parentKey, attempts);
    const saved = await createRecord(attempts.id).catch((error: unknown) => {
      if (isTransientError(error))
        attempts.sentValues.add(JSON.stringify(values));
      throw error;
    });
    return attempts.sentValues.add(JSON.stringify(values)).size > 1
      ? updateRecord(saved)
      : saved;
  }
}
