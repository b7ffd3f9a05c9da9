import { hash, randomUUID } from 'node:crypto';
import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import { reportRoutes } from '@sagitta/core/reports/routes.ts';
import { sharingRoutes } from '@sagitta/core/sharing/routes.ts';
import { uploadRoutes } from '@sagitta/core/uploads/routes.ts';
import {
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
} from '@zip.js/zip.js/index-native.js';
import PQueue from 'p-queue';
import { expect } from 'vitest';
import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import {
  openTestDraft,
  prepareSignature,
} from '../../../dev/fixtures/reports.ts';
import { uploadFile } from '../../../dev/fixtures/studies.ts';
import {
  fetchBatch,
  fetchBytes,
  fetchSeries,
} from '../../api/imaging/frameRequests.ts';
import { FINDING, PATIENT } from './leaks.ts';

/** A file then has three encrypted segments. */
const IMAGE_SIZE = 256;

const getPixelValue = (x, y, sliceIndex) =>
  ((x * x * 31 + y * y * 17 + x * y + sliceIndex * 101) % 2000) - 1000;

const hashBytes = (bytes) => hash('sha256', bytes);

function hashExpectedPixels(sliceIndex) {
  return hashBytes(
    new Int16Array(IMAGE_SIZE ** 2).map((_value, index) =>
      getPixelValue(
        index % IMAGE_SIZE,
        Math.floor(index / IMAGE_SIZE),
        sliceIndex,
      ),
    ),
  );
}

/**
 * Takes a case through the API and records what the server acknowledges. As in
 * the app, a step that has failed is repeated with the same ids, and nothing
 * that was acknowledged is sent again.
 */
export class TrackedCase {
  acknowledgedFiles = new Set();
  #tenant;
  #editor = { editorId: randomUUID(), editSequence: 1, draftRevision: 0 };
  #draftHtml;
  #pendingSignature;
  #signatures = [];

  static async createCase({ tenant, patient }, sliceCount = 8) {
    const { id } = await createTestCase(tenant, { patientId: patient.id });
    return new TrackedCase(tenant, id, sliceCount);
  }

  constructor(tenant, id, sliceCount) {
    this.#tenant = tenant;
    this.id = id;
    this.files = buildTestStudy({
      patient: PATIENT,
      series: [
        { sliceCount, rows: IMAGE_SIZE, columns: IMAGE_SIZE, getPixelValue },
      ],
    }).files.map((file) => ({
      ...file,
      name: `${PATIENT.lastName}/${file.name}`,
    }));
  }

  get unsentFiles() {
    return this.files.filter((file) => !this.acknowledgedFiles.has(file));
  }

  callAsReader(route, body?) {
    return this.#tenant.radiologist.api.callRoute(route, {
      params: { id: this.id },
      body,
    });
  }

  async uploadFile(file, bytes = file.bytes) {
    const result = await uploadFile(this.#tenant.staff.api, this.id, {
      ...file,
      bytes,
    });
    expect(result).toMatchObject({
      uploadStatus: expect.toBeOneOf(['stored', 'duplicate']),
      isWithheld: false,
    });
    this.acknowledgedFiles.add(file);
  }

  /** Sends four at a time. Rejects with the first error, once all have ended. */
  async uploadFiles(files = this.unsentFiles) {
    const queue = new PQueue({ concurrency: 4 });
    await queue
      .addAll(files.map((file) => () => this.uploadFile(file)))
      .finally(() => queue.onIdle());
  }

  async completeUpload() {
    await this.uploadFiles();
    await this.#tenant.staff.api.callRoute(uploadRoutes.completeUpload, {
      params: { id: this.id },
      body: { expectedFileCount: this.files.length },
    });
  }

  async openDraft() {
    const draft = await openTestDraft(this.#tenant.radiologist, this.id);
    this.#editor.draftRevision = draft.draftRevision;
  }

  saveDraft() {
    return this.#sendText(reportRoutes.saveDraft);
  }

  async prepareSignature(status = 'final') {
    const fields = await prepareSignature(this.#tenant.radiologist, this.id);
    this.#pendingSignature = { ...fields, id: randomUUID(), status };
  }

  async sendSignature() {
    await this.#sendText(reportRoutes.signReport, this.#pendingSignature);
    const { id, status } = this.#pendingSignature;
    this.#signatures.push({ id, status, bodyHtml: this.#draftHtml });
  }

  async signReport() {
    await this.prepareSignature();
    await this.sendSignature();
  }

  /** Compares the originals, the pixels, the draft and the signatures with what was acknowledged. */
  async expectIntact({ ownerDb }) {
    const { admin, radiologist } = this.#tenant;
    expect(await fetchOriginalHashes(admin.api, this.id)).toEqual(
      Array.from(this.acknowledgedFiles, ({ bytes }) =>
        hashBytes(bytes),
      ).sort(),
    );
    const [series] = await fetchSeries(radiologist.api, this.id);
    const frames = await fetchBatch(radiologist.api, series.id, series.frames);
    expect(frames.map(({ pixels }) => hashBytes(pixels))).toEqual(
      this.files.flatMap((file, index) =>
        this.acknowledgedFiles.has(file) ? hashExpectedPixels(index) : [],
      ),
    );

    const signatures = await ownerDb
      .selectFrom('reportVersions')
      .select(['id', 'status', 'bodyHtml'])
      .where('caseId', '=', this.id)
      .orderBy('version')
      .execute();
    expect(signatures).toEqual(this.#signatures);
    const { status, bodyHtml } = signatures.at(-1) ?? {};
    if (status) {
      const { report } = await this.callAsReader(reportRoutes.getSignedReport);
      expect(report).toMatchObject({ status, bodyHtml });
      expect(await this.callAsReader(caseRoutes.getCase)).toMatchObject({
        status,
      });
    }
    if (this.#draftHtml && status !== 'final') await this.expectDraftSaved();
  }

  async expectDraftSaved() {
    expect(await this.callAsReader(reportRoutes.getDraft)).toMatchObject({
      bodyHtml: this.#draftHtml,
      draftRevision: this.#editor.draftRevision,
    });
  }

  async #sendText(route, fields?) {
    const bodyHtml = `<h2>Findings</h2><p>${FINDING}, ${this.#editor.editSequence} mm.</p>`;
    const { draftRevision } = await this.callAsReader(route, {
      ...this.#editor,
      ...fields,
      bodyHtml,
    });
    this.#draftHtml = bodyHtml;
    this.#editor.draftRevision = draftRevision;
    this.#editor.editSequence++;
  }
}

async function fetchOriginalHashes(api, id) {
  const params = await api.callRoute(sharingRoutes.createStudyExport, {
    params: { id },
  });
  const archive = await fetchBytes(api, sharingRoutes.downloadStudyExport, {
    params,
  });
  const reader = new ZipReader(new Uint8ArrayReader(archive), {
    useWebWorkers: false,
  });
  const hashes = await Array.fromAsync(
    await reader.getEntries(),
    async (entry) => hashBytes(await entry.getData(new Uint8ArrayWriter())),
  );
  return hashes.sort();
}
