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

export function createLocalRecordStore<Item extends LocalRecord>(
  kind: 'report' | 'addendum',
  caseId: string,
): LocalRecordStore<Item> {
  const prefix = `${kind}.${useSessionStore.getState().tenantId}.${caseId}.`;
  return {
    async listRecords() {
      const names = await draftStorage.listNames(prefix);
      const texts = await Promise.all(names.map(draftStorage.readItem));
      return texts
        .filter((text) => text !== null)
        .map((text) => JSON.parse(text) as Item)
        .sort((a, b) => b.storedAt - a.storedAt);
    },
    writeRecord: (record) =>
      draftStorage.writeItem(prefix + record.editorId, JSON.stringify(record)),
    removeRecord: (editorId) => draftStorage.removeItem(prefix + editorId),
  };
}
