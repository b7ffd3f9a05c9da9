import type { InsertionPoint } from '@sagitta/core/reports/document/textPositions.ts';
import { base64 } from '@scure/base';
import { randomUUID } from 'expo-crypto';
import { draftStorage } from '../../services/session/encryptedStorage.ts';
import type { Recording } from './Dictation.ts';

const NAME_PREFIX = 'dictation.';
/** Of all audio together: one full recording. It takes 1.8 MB stored, which leaves room for drafts. */
const MAX_AUDIO_BYTES = 1_000_000;

export interface StoredRecording extends Recording {
  point: InsertionPoint | null;
  /** A recording without one is offered in each of its author's tenants. */
  tenantId?: string | null;
}

/** Returns the item's name, which ends in the audio's size, or null if there is no room. */
export async function storeRecording(
  caseId: string,
  { audio, ...fields }: StoredRecording,
): Promise<string | null> {
  const name = `${NAME_PREFIX}${caseId}.${randomUUID()}.${audio.length}`;
  try {
    const names = [name, ...(await draftStorage.listNames(NAME_PREFIX))];
    const byteCount = names.reduce(
      (sum, other) => sum + Number(other.split('.').at(-1)),
      0,
    );
    if (byteCount > MAX_AUDIO_BYTES) return null;
    await draftStorage.writeItem(
      name,
      JSON.stringify({ ...fields, audio: base64.encode(audio) }),
    );
    return name;
  } catch {
    return null;
  }
}

export async function findStoredRecording(
  caseId: string,
): Promise<(StoredRecording & { name: string }) | null> {
  const [name] = await draftStorage.listNames(`${NAME_PREFIX}${caseId}.`);
  const text = name && (await draftStorage.readItem(name));
  if (!text) return null;
  const fields = JSON.parse(text) as Omit<StoredRecording, 'audio'> & {
    audio: string;
  };
  return { ...fields, name, audio: base64.decode(fields.audio) };
}

export async function listRecordedCaseIds(tenantId: string): Promise<string[]> {
  const caseIds: string[] = [];
  for (const name of await draftStorage.listNames(NAME_PREFIX)) {
    const [, caseId = ''] = name.split('.');
    const recording = await findStoredRecording(caseId);
    if (recording && (recording.tenantId ?? tenantId) === tenantId)
      caseIds.push(caseId);
  }
  return caseIds;
}

export async function removeStoredRecording(
  name: string | null,
): Promise<void> {
  if (name) await draftStorage.removeItem(name).catch(() => undefined);
}
