import { createLazyDecoder } from '@sagitta/core/imaging/createLazyDecoder.web.ts';
import type { FrameDecoder } from '@sagitta/core/imaging/createSlicedDecoder.ts';

export const hasDesktopMemory: boolean =
  !matchMedia('(pointer: coarse)').matches;

export const frameDecoder: FrameDecoder = createLazyDecoder();
