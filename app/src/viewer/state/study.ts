import type { FrameInfo } from '@sagitta/core/imaging/frameInfo.ts';
import { expandFrames, getFrameKey } from '@sagitta/core/imaging/frameList.ts';
import { findBestMatch } from '@sagitta/core/imaging/initialSeries.ts';
import type { Manifest } from '@sagitta/core/imaging/manifest.ts';
import type { Series } from '@sagitta/core/imaging/series.ts';
import {
  arePlanesParallel,
  getImagePlane,
  type ImagePlane,
} from '../geometry/patientSpace.ts';

/** It travels with each stack, so that pixels and the name above them come from one object. */
interface StudyCaption {
  patientName: string;
  patientDetails: string;
  studyName: string;
  studyDate: string;
  /** ISO 8601 without a zone, to tell an earlier study from a later one. */
  acquiredAt: string | null;
  isPrior: boolean;
}

export interface StackFrame extends FrameInfo {
  key: string;
  plane: ImagePlane | null;
}

/** A series with at least one frame, in display order. */
export interface Stack extends Series {
  caseId: string;
  caption: StudyCaption;
  frames: StackFrame[];
  indexesByKey: Map<string, number>;
}

export function buildStackFrames({
  frames,
}: Manifest['series'][number]): StackFrame[] {
  return expandFrames(frames).map((info) => ({
    ...info,
    key: getFrameKey(info),
    plane: getImagePlane(info),
  }));
}

export function buildStacks(
  manifest: Manifest,
  caption: StudyCaption,
): Stack[] {
  return manifest.series
    .filter((series) => series.frames.length > 0)
    .map((series) => {
      const frames = buildStackFrames(series);
      return {
        ...series,
        caseId: manifest.caseId,
        caption,
        frames,
        indexesByKey: new Map(frames.map(({ key }, index) => [key, index])),
      };
    });
}

export function formatSeriesName({
  seriesNumber,
  description,
  modality,
}: Series): string {
  const name = description || modality;
  return seriesNumber === null ? name : `${seriesNumber} · ${name}`;
}

export function getMiddleFrame({ frames }: Stack): StackFrame {
  return frames[Math.floor(frames.length / 2)]!;
}

/** The stack of another study that compares best with `stack`. */
export function findComparableStack(
  candidates: Stack[],
  stack: Stack,
): Stack | undefined {
  const { plane, laterality, view } = getMiddleFrame(stack);
  return findBestMatch(candidates, (candidate) => {
    const frame = getMiddleFrame(candidate);
    return [
      candidate.kind === stack.kind,
      candidate.modality === stack.modality,
      Boolean(plane && frame.plane && arePlanesParallel(plane, frame.plane)),
      frame.laterality === laterality,
      frame.view === view,
      candidate.description === stack.description,
    ];
  });
}
