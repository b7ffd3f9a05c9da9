import { Readable } from 'node:stream';
import {
  AbortMultipartUploadCommand,
  DeleteObjectCommand,
  GetObjectCommand,
  HeadBucketCommand,
  ListMultipartUploadsCommand,
  NoSuchKey,
  paginateListObjectsV2,
  S3Client,
  S3ServiceException,
} from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { SettingsError, type SettingsProblems } from '../startupErrors.ts';
import {
  BlobNotFoundError,
  type BlobEntry,
  type BlobStore,
  type ByteRange,
  type ByteSource,
} from './BlobStore.ts';

const READ_CHUNK_BYTES = 4 * 1024 * 1024;
/** The smallest that S3 accepts. With its 10,000 parts, an object can have 48 GiB. */
const PART_BYTES = 5 * 1024 * 1024;
const CONCURRENT_PART_COUNT = 2;
const CONNECTION_TIMEOUT_MS = 5000;
const RANGE_NOT_SATISFIABLE = 416;

/** By the status of HeadBucket, whose response has no body to say more. */
const SETTINGS_PROBLEMS = new Map<number | undefined, SettingsProblems>([
  [301, { S3_ENDPOINT: "not the endpoint of the bucket's region (301)" }],
  [400, { S3_REGION: 'the store refused it, or S3_BUCKET (400)' }],
  [
    403,
    {
      S3_ACCESS_KEY_ID:
        "the store refused it (403). Check it, S3_SECRET_ACCESS_KEY, its permissions on S3_BUCKET, and this host's clock",
    },
  ],
  [404, { S3_BUCKET: 'does not exist at S3_ENDPOINT (404)' }],
]);

export interface S3Options {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
  forcePathStyle: boolean;
  /** Ends an attempt whose connection is silent for this long. A request has three attempts. */
  inactivityTimeoutMs: number;
}

export class S3BlobStore implements BlobStore {
  readonly #client: S3Client;
  readonly #bucket: string;

  constructor(options: S3Options) {
    const { accessKeyId, secretAccessKey } = options;
    // Waiting for a pooled socket would count against the connection timeout.
    const agent = { maxSockets: Infinity };
    this.#bucket = options.bucket;
    this.#client = new S3Client({
      // With these four given, the SDK consults no metadata or token service.
      endpoint: options.endpoint,
      region: options.region,
      credentials: { accessKeyId, secretAccessKey },
      defaultsMode: 'standard',
      forcePathStyle: options.forcePathStyle,
      maxAttempts: 3,
      // Not every compatible store accepts CRC headers. The signature covers
      // each body's SHA-256, and EncryptedStore authenticates what it reads.
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
      // With "Expect: 100-continue", the SDK opens a connection for each part.
      expectContinueHeader: false,
      requestHandler: {
        connectionTimeout: CONNECTION_TIMEOUT_MS,
        socketTimeout: options.inactivityTimeoutMs,
        httpAgent: agent,
        httpsAgent: agent,
      },
    });
  }

  async writeBlob(key: string, source: ByteSource): Promise<void> {
    await new Upload({
      client: this.#client,
      params: {
        Bucket: this.#bucket,
        Key: key,
        Body: Readable.from(source, { highWaterMark: 1 }),
      },
      partSize: PART_BYTES,
      queueSize: CONCURRENT_PART_COUNT,
    }).done();
  }

  /** One request per chunk, so that a slow consumer holds no connection. */
  async *readBlob(key: string, range: ByteRange): AsyncIterable<Uint8Array> {
    for (let start = range.start; start < range.end;) {
      const end = Math.min(start + READ_CHUNK_BYTES, range.end);
      const bytes = await this.#readChunk(key, { start, end });
      yield bytes;
      if (bytes.length < end - start) return;
      start = end;
    }
  }

  async deleteBlob(key: string): Promise<void> {
    await this.#client.send(
      new DeleteObjectCommand({ Bucket: this.#bucket, Key: key }),
    );
  }

  async *listBlobs(directory: string): AsyncIterable<BlobEntry> {
    const pages = paginateListObjectsV2(
      { client: this.#client },
      { Bucket: this.#bucket, Prefix: `${directory}/` },
    );
    for await (const { Contents = [] } of pages) {
      for (const { Key, LastModified } of Contents) {
        yield { key: Key!, modifiedAt: LastModified! };
      }
    }
  }

  async pruneDirectory(directory: string): Promise<void> {
    const Bucket = this.#bucket;
    const { Uploads = [], IsTruncated } = await this.#client.send(
      new ListMultipartUploadsCommand({ Bucket, Prefix: `${directory}/` }),
    );
    for (const { Key, UploadId } of Uploads) {
      await this.#client.send(
        new AbortMultipartUploadCommand({ Bucket, Key, UploadId }),
      );
    }
    if (IsTruncated && Uploads.length > 0) await this.pruneDirectory(directory);
  }

  // A probe that writes would add a version to a versioned bucket each time.
  async checkHealth(): Promise<void> {
    try {
      await this.#client.send(new HeadBucketCommand({ Bucket: this.#bucket }), {
        abortSignal: AbortSignal.timeout(CONNECTION_TIMEOUT_MS),
      });
    } catch (error) {
      const problems =
        error instanceof S3ServiceException &&
        SETTINGS_PROBLEMS.get(error.$metadata.httpStatusCode);
      throw problems ? new SettingsError(problems, { cause: error }) : error;
    }
  }

  async #readChunk(key: string, range: ByteRange): Promise<Uint8Array> {
    try {
      const { Body } = await this.#client.send(
        new GetObjectCommand({
          Bucket: this.#bucket,
          Key: key,
          Range: `bytes=${range.start}-${range.end - 1}`,
        }),
      );
      return await Body!.transformToByteArray();
    } catch (error) {
      if (error instanceof NoSuchKey) throw new BlobNotFoundError(key);
      if (
        error instanceof S3ServiceException &&
        error.$metadata.httpStatusCode === RANGE_NOT_SATISFIABLE
      ) {
        return new Uint8Array();
      }
      throw error;
    }
  }
}
