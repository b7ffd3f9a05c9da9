import {
  createSlicedDecoder,
  type FrameDecoder,
} from '@sagitta/core/imaging/createSlicedDecoder.ts';

export const hasDesktopMemory: boolean = false;

// React Native's timers wait for the next frame, which would leave the decoder mostly idle.
export const frameDecoder: FrameDecoder =
  createSlicedDecoder(requestIdleCallback);
