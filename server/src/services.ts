import type { Logger } from 'pino';
import type { Config } from './config.ts';
import type { Transcriber } from './dictation/Transcriber.ts';
import type { Transcoder } from './imaging/transcoding/Transcoder.ts';
import type { Clock } from './infrastructure/clock.ts';
import type { Database } from './infrastructure/database/Database.ts';
import type { JobHandler } from './infrastructure/jobs/defineJob.ts';
import type { ScheduledCheck } from './infrastructure/jobs/scheduler.ts';
import type { RouteHandler } from './infrastructure/http/implementRoute.ts';
import type { RequestLimiter } from './infrastructure/http/RequestLimiter.ts';
import type { Transport } from './infrastructure/http/Transport.ts';
import type { Mailer } from './infrastructure/mail/Mailer.ts';
import type { PdfRenderer } from './infrastructure/pdf/PdfRenderer.ts';
import type { BlobStore } from './infrastructure/storage/BlobStore.ts';
import type { EncryptedStore } from './infrastructure/storage/EncryptedStore.ts';
import type { ImageAnalyzer } from './insights/ImageAnalyzer.ts';
import type { PushSender } from './push/PushSender.ts';
import type { HealthMonitor } from './system/HealthMonitor.ts';
import type { Metrics } from './system/Metrics.ts';
import type { ScanPool } from './uploads/createScanPool.ts';

/** The outside world, which an entry point hands to `createServer`. */
export interface Adapters {
  transport: Transport;
  mailer: Mailer;
  /** Null turns dictation off. */
  transcriber: Transcriber | null;
  /** Null turns AI support off. */
  imageAnalyzer: ImageAnalyzer | null;
  pushSender: PushSender;
  blobStore: BlobStore;
  clock: Clock;
  logger: Logger;
}

/** What route handlers and jobs work with. */
export interface Services extends Adapters {
  config: Config;
  database: Database;
  encryptedStore: EncryptedStore;
  pdfRenderer: PdfRenderer;
  transcoder: Transcoder;
  scanPool: ScanPool;
  /** When this process started, by `clock`. */
  startedAt: string;
  health: HealthMonitor;
  metrics: Metrics;
  requestLimiter: RequestLimiter;
}

/** What one domain directory contributes to the server. */
export interface DomainModule {
  routes: RouteHandler[];
  jobs?: JobHandler[];
  checks?: ScheduledCheck[];
}
