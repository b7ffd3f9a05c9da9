import { FrameCache } from './FrameCache.ts';

/** The part of the budget left for frames that are being received or decoded. */
const IN_FLIGHT_BYTES = 40e6;

export function createFrameCache(hasDesktopMemory: boolean): FrameCache {
  return new FrameCache((hasDesktopMemory ? 1e9 : 256e6) - IN_FLIGHT_BYTES);
}
