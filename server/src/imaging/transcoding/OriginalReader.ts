import { createDataView } from '@sagitta/core/imaging/ByteQueue.ts';
import type { ByteRange } from '../../infrastructure/storage/BlobStore.ts';
import type {
  EncryptedStore,
  StoredObject,
} from '../../infrastructure/storage/EncryptedStore.ts';
import { ByteReader } from '../dicom/ByteReader.ts';
import { inflateDataSet } from '../dicom/inflateDataSet.ts';
import type { PixelLayout } from '../dicom/pixelFormat.ts';
import type { InstanceContent } from '../dicom/scanDicomFile.ts';
import type { TranscodeTask } from './transcodeWorker.ts';

export interface OriginalFile extends StoredObject {
  content: InstanceContent;
}

export interface ImageInstance extends OriginalFile {
  id: string;
  pixelLayout: PixelLayout;
}

export interface FrameSource {
  instance: ImageInstance;
  frameNumber: number;
}

function joinFragments(items: Uint8Array): Uint8Array {
  const view = createDataView(items);
  const fragments = [];
  for (let offset = 0; offset < items.length;) {
    const end = offset + 8 + view.getUint32(offset + 4, true);
    fragments.push(items.subarray(offset + 8, end));
    offset = end;
  }
  return Buffer.concat(fragments);
}

/** Reads parts of stored files, one call at a time. */
export class OriginalReader {
  readonly #store: EncryptedStore;
  readonly #tenantId: string;
  /** A deflated file can't be read by range, so its stream stays open for the next call. */
  #inflated: { objectKey: string; reader: ByteReader } | undefined;

  constructor(store: EncryptedStore, tenantId: string) {
    this.#store = store;
    this.#tenantId = tenantId;
  }

  /** `range` is in the offsets of `InstanceContent`. */
  async readRange(file: OriginalFile, range: ByteRange): Promise<Uint8Array> {
    const { objectKey, byteCount } = file;
    const { dataSetOffset, isDeflated } = file.content;
    if (!isDeflated) return this.#store.readObject(this.#tenantId, file, range);
    if (
      this.#inflated?.objectKey !== objectKey ||
      this.#inflated.reader.position > range.start
    ) {
      await this[Symbol.asyncDispose]();
      const source = this.#store.streamObject(this.#tenantId, file, {
        start: dataSetOffset,
        end: byteCount,
      });
      this.#inflated = {
        objectKey,
        reader: new ByteReader(inflateDataSet(source)),
      };
    }
    const { reader } = this.#inflated;
    await reader.skipBytes(range.start - reader.position);
    // Not consumed, because the next frame may start in this one's last word.
    return reader.peekBytes(range.end - range.start);
  }

  async readFrame({
    instance,
    frameNumber,
  }: FrameSource): Promise<TranscodeTask> {
    const { id: instanceId, pixelLayout: layout, content } = instance;
    const task = { reference: { instanceId, frameNumber }, layout };
    if (layout.frameOffsets) {
      const items = await this.readRange(instance, {
        start: layout.frameOffsets[frameNumber - 1]!,
        end: layout.frameOffsets[frameNumber]!,
      });
      return { ...task, bytes: joinFragments(items), bitOffset: 0 };
    }
    // Frames aren't padded (PS3.5 8.1.1), so one can start inside a 16-bit word.
    const firstBit = (frameNumber - 1) * layout.frameBitCount;
    const endByte = Math.ceil((firstBit + layout.frameBitCount) / 16) * 2;
    const bytes = await this.readRange(instance, {
      start: content.start + Math.floor(firstBit / 16) * 2,
      end: Math.min(content.start + endByte, content.end),
    });
    return { ...task, bytes, bitOffset: firstBit % 16 };
  }

  async [Symbol.asyncDispose](): Promise<void> {
    await this.#inflated?.reader[Symbol.asyncDispose]();
  }
}
