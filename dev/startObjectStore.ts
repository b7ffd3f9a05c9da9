import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import pWaitFor from 'p-wait-for';
import which from 'which';
import { createTemporaryDirectory } from './system/createTemporaryDirectory.ts';
import { findFreePort } from './system/findFreePort.ts';
import { ManagedProcess } from './system/ManagedProcess.ts';

const START_TIMEOUT_MS = 120_000;
const PORT_OPTIONS = ['s3', 'master', 'volume', 'filer'].flatMap((server) => [
  `${server}.port`,
  `${server}.port.grpc`,
]);

type BucketSettings = Record<
  'S3_ENDPOINT' | 'S3_BUCKET' | 'S3_ACCESS_KEY_ID' | 'S3_SECRET_ACCESS_KEY',
  string
>;

export interface ObjectStore extends AsyncDisposable {
  /** The server's settings for a bucket that starts empty. */
  settings: BucketSettings;
  /** For inspecting the store independently of the server's code. */
  client: S3;
  /** Returns the settings for a further, empty bucket. */
  createBucket: () => Promise<BucketSettings>;
  /** Kills the process and keeps its data. */
  stopProcess: () => Promise<void>;
  /** Starts it again on the same ports. Resolves once it stores objects. */
  startProcess: () => Promise<void>;
}

export const isObjectStoreInstalled =
  which.sync('weed', { nothrow: true }) !== null;

/** Runs SeaweedFS (`weed` on PATH) on loopback, with its data in a temporary directory. */
export async function startObjectStore(): Promise<ObjectStore> {
  await using resources = new AsyncDisposableStack();
  const { path: directory } = resources.use(
    await createTemporaryDirectory('s3'),
  );
  const ports = await Promise.all(PORT_OPTIONS.map(findFreePort));
  const endpoint = `http://127.0.0.1:${ports[0]}`;
  const accessKey = randomBytes(10).toString('hex');
  const secretKey = randomBytes(20).toString('hex');
  const identity = {
    name: 'sagitta',
    credentials: [{ accessKey, secretKey }],
    actions: ['Admin'],
  };
  await writeFile(
    path.join(directory, 's3.json'),
    JSON.stringify({ identities: [identity] }),
  );
  const client = new S3({
    endpoint,
    region: 'us-east-1',
    credentials: { accessKeyId: accessKey, secretAccessKey: secretKey },
    defaultsMode: 'standard',
    forcePathStyle: true,
    requestHandler: { socketTimeout: 30_000 },
  });
  resources.defer(() => client.destroy());

  const weed = resources.use(
    new ManagedProcess({
      commandLine: [
        'weed',
        '-logtostderr',
        'server',
        `-dir=${directory}`,
        '-ip=127.0.0.1',
        '-ip.bind=127.0.0.1',
        ...PORT_OPTIONS.map((option, index) => `-${option}=${ports[index]}`),
        '-master.telemetry=false',
        '-master.peers=none',
        '-master.volumeSizeLimitMB=1024',
        '-volume.max=200',
        '-volume.minFreeSpace=0',
        `-filer.localSocket=${path.join(directory, 'filer.sock')}`,
        '-s3',
        '-s3.ip.bind=127.0.0.1',
        '-s3.port.iceberg=0',
        '-s3.config=s3.json',
        `-s3.localSocket=${path.join(directory, 's3.sock')}`,
      ],
      workingDirectory: directory,
      environment: process.env,
      startPattern: /Start Seaweed S3 API Server/,
    }),
  );

  async function storeProbeObject(): Promise<void> {
    const probe = { Bucket: 'probe', Key: 'probe' };
    const { Buckets } = await client.listBuckets();
    if (!Buckets?.length) await client.createBucket({ Bucket: probe.Bucket });
    await client.putObject({ ...probe, Body: randomBytes(4096) });
    await (await client.getObject(probe)).Body!.transformToByteArray();
  }

  async function startProcess(): Promise<void> {
    await weed.startProcess();
    // It listens before a volume is writable.
    await pWaitFor(
      () =>
        storeProbeObject().then(
          () => true,
          () => false,
        ),
      { interval: 200, timeout: START_TIMEOUT_MS },
    ).catch((cause: unknown) => {
      throw new Error(`weed stores no object:\n${weed.logTail}`, { cause });
    });
  }

  async function createBucket(): Promise<BucketSettings> {
    const Bucket = `sagitta-${randomBytes(4).toString('hex')}`;
    await client.createBucket({ Bucket });
    return {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: Bucket,
      S3_ACCESS_KEY_ID: accessKey,
      S3_SECRET_ACCESS_KEY: secretKey,
    };
  }

  await startProcess();
  const settings = await createBucket();
  const ownedResources = resources.move();
  return {
    settings,
    client,
    createBucket,
    stopProcess: async () => void (await weed.stopProcess('SIGKILL')),
    startProcess,
    [Symbol.asyncDispose]: () => ownedResources.disposeAsync(),
  };
}
