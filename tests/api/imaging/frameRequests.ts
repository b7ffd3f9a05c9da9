import assert from 'node:assert/strict';
import { FrameSplitter } from '@sagitta/core/imaging/FrameSplitter.ts';
import {
  decodeFrame,
  VERSION_2_CONTENT_TYPE,
} from '@sagitta/core/imaging/frameFormat.ts';
import { expandFrames } from '@sagitta/core/imaging/frameList.ts';
import { imagingRoutes } from '@sagitta/core/imaging/routes.ts';
import sharp from 'sharp';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';

const headers = { Accept: VERSION_2_CONTENT_TYPE };

export async function fetchBytes(api, route, input) {
  const response = await api.fetchRoute(route, input);
  assert.equal(response.status, 200);
  return response.bytes();
}

/** The manifest's series, with their frames expanded. */
export async function fetchSeries(api, caseId) {
  const { series } = await api.callRoute(imagingRoutes.getManifest, {
    params: { id: caseId },
  });
  return series.map((entry) => ({
    ...entry,
    frames: expandFrames(entry.frames),
  }));
}

/** Uploads files as a new case, and returns its first series. */
export async function uploadSeries(tenant, files) {
  const { id } = await uploadTestStudy(tenant, files);
  const [series] = await fetchSeries(tenant.radiologist.api, id);
  return { ...series, caseId: id };
}

export async function fetchFrame(api, id, n, query) {
  const input = { params: { id, n }, query, headers };
  return decodeFrame(await fetchBytes(api, imagingRoutes.getFrame, input));
}

export async function fetchBatch(api, id, frames, quality) {
  const references = frames.map(({ instanceId, frameNumber }) => ({
    instanceId,
    frameNumber,
  }));
  const bytes = await fetchBytes(api, imagingRoutes.getFrameBatch, {
    params: { id },
    body: { frames: references, quality },
    headers,
  });
  const splitter = new FrameSplitter();
  const encodedFrames = splitter.pushChunk(bytes);
  assert.equal(splitter.hasPartialFrame, false);
  return encodedFrames.map(decodeFrame);
}

export async function fetchPng(api, route, input) {
  const png = sharp(await fetchBytes(api, route, input));
  const { width, height, space, channels } = await png.metadata();
  const samples = await png.toColourspace(space).raw().toBuffer();
  return { width, height, channels, samples };
}

export function fetchRenderedFrame(api, id, n, query) {
  return fetchPng(api, imagingRoutes.getRenderedFrame, {
    params: { id, n },
    query,
  });
}
