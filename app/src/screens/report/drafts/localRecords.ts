import { draftStorage } from '../../../services/session/encryptedStorage.ts';
import { useSessionStore } from '../../../store/sessionStore.ts';

interface LocalRecord {
  editorId: string;
  storedAt: number;
}

/** One case's unsent texts. Each editor has its own record, so no tab overwrites another's. */
export interface LocalRecordStore<Item extends LocalRecord> {
  /** Newest first. */
  listRecords: () => Promise<Item[]>;
  writeRecord: (record: Item) => Promise<void>;
  removeRecord: (editorId: string) => Promise<void>;
}

type RecordKind = 'report' | 'addendum';

const removalListeners = new Set<(editorId: string) => void>();

export function subscribeToRecordRemoval(
  listener: (editorId: string) => void,
): () => void {
  removalListeners.add(listener);
  return () => void removalListeners.delete(listener);
}

type WriteListener = (kind: RecordKind, caseId: string) => void;

const writeListeners = new Set<WriteListener>();

export function subscribeToRecordWrite(listener: WriteListener): () => void {
  writeListeners.add(listener);
  return () => void writeListeners.delete(listener);
}

function buildTenantPrefix(kind: RecordKind): string {
  return `${kind}.${useSessionStore.getState().tenantId}.`;
}

/** The current tenant's cases that have unsent text of `kind`. */
export async function listRecordCaseIds(
  kind: RecordKind,
): Promise<Set<string>> {
  const prefix = buildTenantPrefix(kind);
  const names = await draftStorage.listNames(prefix);
  return new Set(
    names.map((name) => name.slice(prefix.length, name.lastIndexOf('.'))),
  );
}

export function createLocalRecordStore<Item extends LocalRecord>(
  kind: RecordKind,
  caseId: string,
): LocalRecordStore<Item> {
  const prefix = `${buildTenantPrefix(kind)}${caseId}.`;
  return {
    async listRecords() {
      const names = await draftStorage.listNames(prefix);
      const texts = await Promise.all(names.map(draftStorage.readItem));
      return texts
        .filter((text) => text !== null)
        .map((text) => JSON.parse(text) as Item)
        .sort((a, b) => b.storedAt - a.storedAt);
    },
    async writeRecord(record) {
      await draftStorage.writeItem(
        prefix + record.editorId,
        JSON.stringify(record),
      );
      for (const listener of writeListeners) listener(kind, caseId);
    },
    async removeRecord(editorId) {
      await draftStorage.removeItem(prefix + editorId);
      for (const listener of removalListeners) listener(editorId);
    },
  };
}
