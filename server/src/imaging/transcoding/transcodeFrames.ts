import { LRUCache } from 'lru-cache';
import type { Services } from '../../services.ts';
import { OriginalReader, type FrameSource } from './OriginalReader.ts';
import {
  TRANSCODER_THREAD_COUNT,
  type TranscodePriority,
} from './Transcoder.ts';
import type { TranscodedFrame } from './transcodeWorker.ts';

/** Of decoded data. Each frame in progress takes several times its size. */
const MAX_BYTES_IN_PROGRESS = 16 * 1024 * 1024;

/**
 * A study that is opened as soon as it arrives is asked for by the job, then as
 * previews, then as full frames. They share one run of the codec.
 */
const recentFrames = new LRUCache<string, Promise<TranscodedFrame | null>>({
  maxSize: 5 * MAX_BYTES_IN_PROGRESS,
  max: 1000,
});

export interface TranscodeResult<Source> {
  source: Source;
  /** Null if this frame, or an earlier one of its file, can't be decoded. */
  frame: TranscodedFrame | null;
}

/** Yields a result per source, in order, with several frames in progress. */
export async function* transcodeFrames<Source extends FrameSource>(
  { encryptedStore, transcoder }: Services,
  tenantId: string,
  sources: Source[],
  priority: TranscodePriority,
): AsyncGenerator<TranscodeResult<Source>> {
  await using reader = new OriginalReader(encryptedStore, tenantId);
  const failedInstanceIds = new Set<string>();
  const results: Promise<TranscodeResult<Source>>[] = [];
  for (const source of sources) {
    const { id, objectKey, pixelLayout } = source.instance;
    const key = `${objectKey}:${source.frameNumber}`;
    const size = Math.ceil(pixelLayout.frameBitCount / 8);
    let pendingFrame = failedInstanceIds.has(id)
      ? Promise.resolve(null)
      : recentFrames.get(key);
    if (!pendingFrame) {
      const pendingTask = reader.readFrame(source);
      pendingFrame = pendingTask.then((task) =>
        transcoder.transcodeFrame(task, priority),
      );
      recentFrames.set(key, pendingFrame, { size });
      pendingFrame.catch(() => recentFrames.delete(key));
      await pendingTask;
    }
    const result = pendingFrame.then((frame) => {
      if (!frame) failedInstanceIds.add(id);
      return { source, frame };
    });
    // A rejection is raised when its turn comes, or never if the consumer stops first.
    result.catch(() => undefined);
    results.push(result);
    const maxCount = Math.min(
      TRANSCODER_THREAD_COUNT + 1,
      MAX_BYTES_IN_PROGRESS / size,
    );
    while (results.length >= maxCount) yield await results.shift()!;
  }
  for (const result of results) yield await result;
}
