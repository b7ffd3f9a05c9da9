import { createHash } from 'node:crypto';
import type { ImageInstance } from '../imaging/transcoding/OriginalReader.ts';
import { transcodeFrames } from '../imaging/transcoding/transcodeFrames.ts';
import type { Services } from '../services.ts';
import type { ReceivedFile } from './receiveFile.ts';

async function hashDecodedFrames(
  services: Services,
  tenantId: string,
  instance: ImageInstance,
): Promise<string | null> {
  const sources = Array.from(
    { length: instance.pixelLayout.frameCount },
    (_, index) => ({ instance, frameNumber: index + 1 }),
  );
  const results = transcodeFrames(services, tenantId, sources, 'background');
  const hash = createHash('sha256');
  for await (const { frame } of results) {
    if (!frame) return null;
    hash.update(frame.full.bytes);
  }
  return hash.digest('hex');
}

/** Whether the case's instance with this file's UID has the same pixels in another encoding. */
export async function isRecodedDuplicate(
  services: Services,
  tenantId: string,
  caseId: string,
  file: ReceivedFile,
): Promise<boolean> {
  const { sopInstanceUid } = file.header;
  const pixelLayout = file.image?.pixelLayout;
  if (!pixelLayout) return false;
  const instance = await services.database.runInSystemTransaction(
    tenantId,
    ({ db }) =>
      db
        .selectFrom('instances')
        .select(['id', 'objectKey', 'byteCount', 'content', 'pixelLayout'])
        .where((eb) => eb.and({ tenantId, caseId, sopInstanceUid }))
        .where('frameCount', '=', pixelLayout.frameCount)
        .where('undisplayableReason', 'is', null)
        .$castTo<ImageInstance>()
        .executeTakeFirst(),
  );
  if (!instance) return false;
  const [storedHash, receivedHash] = await Array.fromAsync(
    [instance, { ...file, id: instance.id, pixelLayout }],
    (image) => hashDecodedFrames(services, tenantId, image),
  );
  return storedHash !== null && storedHash === receivedHash;
}
