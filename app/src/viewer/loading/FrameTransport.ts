import type { FrameReference } from '@sagitta/core/imaging/frameInfo.ts';
import type { FrameQuality } from '@sagitta/core/imaging/routes.ts';

/** For the frame that a case opens on, whose identity isn't known before the manifest. */
export interface FirstFrameRequest {
  caseId: string;
  /** The server chooses the series if it is absent. */
  seriesId?: string;
}

export interface FrameRequest {
  seriesId: string;
  quality: FrameQuality;
  frames: FrameReference[];
}

type StreamResponse<Request> = (
  request: Request,
  onChunk: (chunk: Uint8Array) => void,
  signal: AbortSignal,
) => Promise<void>;

export interface FrameTransport {
  streamFirstFrame: StreamResponse<FirstFrameRequest>;
  streamFrames: StreamResponse<FrameRequest>;
  isTransientError: (error: unknown) => boolean;
}
