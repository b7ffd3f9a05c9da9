import {
  createSlicedDecoder,
  type FrameDecoder,
} from '@sagitta/core/imaging/createSlicedDecoder.ts';

export const hasDesktopMemory: boolean = false;

export const frameDecoder: FrameDecoder = createSlicedDecoder();
