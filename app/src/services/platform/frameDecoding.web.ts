import { decodeFrame } from '@sagitta/core/imaging/frameFormat.ts';
import type { FrameDecoder } from '@sagitta/core/imaging/createSlicedDecoder.ts';

export const hasDesktopMemory: boolean =
  !matchMedia('(pointer: coarse)').matches;

// With a JIT, a CT slice takes under 1 ms.
export const frameDecoder: FrameDecoder = decodeFrame;
