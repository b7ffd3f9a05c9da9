import {
  createSlicedDecoder,
  type FrameDecoder,
} from '../../viewer/loading/createSlicedDecoder.ts';

export const hasDesktopMemory: boolean = false;

export const frameDecoder: FrameDecoder = createSlicedDecoder();
