import { sanitizeReportHtml } from '@sagitta/core/reports/document/sanitizeReportHtml.ts';
import type { TextRange } from '@sagitta/core/reports/document/textPositions.ts';
import { MAX_REPORT_LENGTH } from '@sagitta/core/reports/limits.ts';
import type {
  Draft,
  DraftContent,
  DraftUpdate,
  NewSignature,
  SignedReport,
} from '@sagitta/core/reports/schemas.ts';
import createLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import {
  ApiError,
  hasErrorCode,
  isTransientError,
} from '../../../services/api/ApiError.ts';
import type { DraftApi } from '../../../services/reportService.ts';
import { INITIAL_DRAFT_STATE, type DraftState } from './draftState.ts';
import {
  hasSameText,
  includesEdit,
  isSuperseded,
  type EditHistory,
  type LocalDraft,
} from './draftVersions.ts';
import type { LocalRecordStore } from './localRecords.ts';

// Each delay counts from the first unsaved edit, so steady typing can't postpone a save.
const LOCAL_SAVE_DELAY_MS = 1000;
const SERVER_SAVE_DELAY_MS = 2000;
export const RETRY_DELAY_MS = 10_000;

interface DraftDependencies {
  api: DraftApi;
  localDrafts: LocalRecordStore<LocalDraft>;
  createEditorId: () => string;
}

/**
 * One case's draft in this window. It outlives the editor on screen, and keeps a
 * copy on the device for as long as the server lacks an edit.
 */
export class DraftSession {
  readonly store = createStore(() => INITIAL_DRAFT_STATE);

  readonly #dependencies: DraftDependencies;
  #editorId: string;
  #history: EditHistory = {};
  #editSequence = 0;
  #draftRevision = -1;
  #readHtml = (): string => '';
  /** Texts that the current one was edited from. */
  #ancestorHtmls: string[] = [];
  #lastCursor?: { contentKey: number; selection: TextRange | null };
  #isOpenOnServer = false;
  #hasMoreLocalDrafts = false;
  #isDisposed = false;
  /** One call at a time, so that responses arrive in the order of the revisions. */
  readonly #enqueueTask = createLimit(1);
  #queuedSave?: Promise<void>;
  #localTimer?: ReturnType<typeof setTimeout>;
  #serverTimer?: ReturnType<typeof setTimeout>;

  constructor(dependencies: DraftDependencies) {
    this.#dependencies = dependencies;
    this.#editorId = dependencies.createEditorId();
  }

  get state(): DraftState {
    return this.store.getState();
  }

  getContent(): DraftContent {
    return { bodyHtml: this.#readHtml(), templateId: this.state.templateId };
  }

  hasEditorId(editorId: string): boolean {
    return editorId === this.#editorId;
  }

  /** Keeps the cursor of an editor that leaves the screen, for the next one. */
  saveSelection(contentKey: number, selection: TextRange | null): void {
    this.#lastCursor = { contentKey, selection };
  }

  getLastSelection(): TextRange | null {
    const { contentKey, selection = null } = this.#lastCursor ?? {};
    return contentKey === this.state.contentKey ? selection : null;
  }

  /** Takes a function, so that a keystroke doesn't serialize the report. */
  recordEdit(readHtml: () => string): void {
    let html: string | undefined;
    this.#readHtml = () => (html ??= readHtml());
    this.#editSequence++;
    const { isSynced, localCopy } = this.state;
    if (isSynced || localCopy === 'current') {
      this.store.setState({ isSynced: false, localCopy: 'outdated' });
    }
    this.#localTimer ??= setTimeout(
      () => void this.saveLocally(),
      LOCAL_SAVE_DELAY_MS,
    );
    this.#scheduleServerSave(SERVER_SAVE_DELAY_MS);
  }

  replaceContent(content: DraftContent): void {
    this.#showContent(content);
    this.recordEdit(this.#readHtml);
  }

  /** Opens the draft on the server, and recovers what earlier editors left on the device. */
  openDraft(): Promise<void> {
    return this.#runSyncTask(async () => {
      let serverDraft: Draft;
      this.#isOpenOnServer = false;
      try {
        serverDraft = await this.#dependencies.api.openDraft();
      } catch (error) {
        if (isTransientError(error)) await this.#recoverLocalDraft();
        throw error;
      }
      this.#isOpenOnServer = true;
      await this.#recoverLocalDraft(serverDraft);
      this.#reconcileWith(serverDraft);
      await this.#sendDraft();
    });
  }

  /** Takes in what was saved elsewhere, and sends what is unsaved here. */
  refreshDraft(): Promise<void> {
    if (!this.#isOpenOnServer) return this.openDraft();
    return this.#runSyncTask(async () => {
      this.#reconcileWith(await this.#dependencies.api.getDraft());
      await this.#sendDraft();
    });
  }

  /** Starts the local write before it returns. Never rejects; see `state.error`. */
  saveNow(): Promise<void> {
    clearTimeout(this.#serverTimer);
    this.#serverTimer = undefined;
    if (this.state.isSynced) return Promise.resolve();
    void this.saveLocally();
    return (this.#queuedSave ??= this.#runSyncTask(() => {
      this.#queuedSave = undefined;
      return this.#sendDraft();
    }));
  }

  /** Returns whether a copy was written. */
  async saveLocally(): Promise<boolean> {
    clearTimeout(this.#localTimer);
    this.#localTimer = undefined;
    if (this.state.isSynced || this.#isDisposed) return false;
    const update = this.#buildUpdate();
    try {
      await this.#dependencies.localDrafts.writeRecord({
        ...update,
        history: this.#history,
        storedAt: Date.now(),
      });
    } catch {
      this.store.setState({ localCopy: 'failed' });
      return false;
    }
    const isCurrent = update.editSequence === this.#editSequence;
    this.store.setState({ localCopy: isCurrent ? 'current' : 'outdated' });
    return true;
  }

  resolveConflict(choice: 'local' | 'server'): Promise<void> {
    const { conflict } = this.state;
    if (!conflict) return Promise.resolve();
    if (choice === 'server') this.#acceptServerDraft(conflict);
    this.#draftRevision = conflict.draftRevision;
    this.store.setState({ conflict: null });
    void this.saveLocally();
    return this.#runSyncTask(() => this.#sendDraft());
  }

  /** Signs `reviewedHtml`. Returns null, unsigned, if the draft no longer holds that text. */
  signReport(
    reviewedHtml: string,
    fields: Omit<NewSignature, keyof DraftUpdate>,
  ): Promise<SignedReport | null> {
    return this.#enqueueTask(async () => {
      const update = this.#buildUpdate();
      if (this.#isDisposed || update.bodyHtml !== reviewedHtml) return null;
      checkLength(update);
      // If the response is lost, the signed text mustn't look like another editor's.
      this.#ancestorHtmls.push(update.bodyHtml);
      try {
        const result = await this.#dependencies.api.signReport({
          ...fields,
          ...update,
        });
        this.#confirmSave(update, result.draftRevision);
        return result.report;
      } catch (error) {
        if (hasErrorCode(error, 'draft_conflict')) {
          // As an edit, the text on screen is offered beside the server's.
          this.recordEdit(this.#readHtml);
          void this.saveNow();
        }
        throw error;
      }
    });
  }

  /** Ends all saving. The copy on the device stays. */
  disposeSession(): void {
    this.#isDisposed = true;
    clearTimeout(this.#localTimer);
    clearTimeout(this.#serverTimer);
  }

  #buildUpdate(): DraftUpdate & { editorId: string } {
    return {
      ...this.getContent(),
      editorId: this.#editorId,
      editSequence: this.#editSequence,
      draftRevision: this.#draftRevision,
    };
  }

  #showContent({ bodyHtml, templateId }: DraftContent): void {
    this.#readHtml = () => bodyHtml;
    const contentKey = this.state.contentKey + 1;
    this.store.setState({
      isLoaded: true,
      isBlank: !bodyHtml,
      templateId,
      contentKey,
    });
  }

  #scheduleServerSave(delayMs: number): void {
    if (this.#isDisposed) return;
    this.#serverTimer ??= setTimeout(() => void this.saveNow(), delayMs);
  }

  #runSyncTask(task: () => Promise<void>): Promise<void> {
    return this.#enqueueTask(async () => {
      if (this.#isDisposed) return;
      const error = await task().then(
        () => null,
        (failure: unknown) => failure,
      );
      this.store.setState({ error });
      if (!this.state.isSynced) {
        if (!error || isTransientError(error))
          this.#scheduleServerSave(RETRY_DELAY_MS);
      } else if (this.#hasMoreLocalDrafts && !error) {
        void this.openDraft();
      }
    });
  }

  async #sendDraft(isRetry = false): Promise<void> {
    if (this.state.isSynced || this.state.conflict || this.#isDisposed) return;
    const { api } = this.#dependencies;
    const update = this.#buildUpdate();
    checkLength(update);
    try {
      this.#confirmSave(update, (await api.saveDraft(update)).draftRevision);
    } catch (error) {
      if (isRetry || !hasErrorCode(error, 'draft_conflict')) throw error;
      this.#reconcileWith(await api.getDraft());
      await this.#sendDraft(true);
    }
  }

  #confirmSave(
    { bodyHtml, editSequence }: DraftUpdate,
    draftRevision: number,
  ): void {
    this.#draftRevision = draftRevision;
    this.#ancestorHtmls = [bodyHtml];
    if (editSequence !== this.#editSequence) return;
    this.store.setState({ isSynced: true, conflict: null, error: null });
    this.#removeLocalDraft(this.#editorId);
  }

  #removeLocalDraft(editorId: string): void {
    // A record that stays is recognized as superseded by the next recovery.
    this.#dependencies.localDrafts
      .removeRecord(editorId)
      .catch(() => undefined);
  }

  #acceptServerDraft(serverDraft: Draft): void {
    if (!this.state.isLoaded || !hasSameText(serverDraft, this.getContent())) {
      this.#showContent(serverDraft);
    }
    this.#confirmSave(this.#buildUpdate(), serverDraft.draftRevision);
  }

  #reconcileWith(serverDraft: Draft): void {
    if (serverDraft.draftRevision === this.#draftRevision) return;
    const history = { ...this.#history, [this.#editorId]: this.#editSequence };
    if (this.state.isSynced || hasSameText(serverDraft, this.getContent())) {
      this.#acceptServerDraft(serverDraft);
    } else if (
      includesEdit(history, serverDraft) ||
      this.#ancestorHtmls.map(sanitizeReportHtml).includes(serverDraft.bodyHtml)
    ) {
      this.#draftRevision = serverDraft.draftRevision;
      this.store.setState({ conflict: null });
    } else {
      this.store.setState({ conflict: serverDraft });
    }
  }

  /** Continues the newest local draft. Any others follow once that one is settled. */
  async #recoverLocalDraft(serverDraft?: Draft): Promise<void> {
    const candidates: LocalDraft[] = [];
    for (const record of await this.#dependencies.localDrafts.listRecords()) {
      if (record.editorId === this.#editorId) continue;
      if (
        includesEdit(this.#history, record) ||
        (serverDraft && isSuperseded(record, serverDraft))
      ) {
        this.#removeLocalDraft(record.editorId);
      } else {
        candidates.push(record);
      }
    }
    const localDraft = this.state.isSynced ? candidates.shift() : undefined;
    this.#hasMoreLocalDrafts = candidates.length > 0;
    if (!localDraft) return;

    // Under the same editorId, the server would take this text as a successor of ours.
    this.#editorId = this.#dependencies.createEditorId();
    this.#history = {
      ...localDraft.history,
      [localDraft.editorId]: localDraft.editSequence,
    };
    this.#draftRevision = localDraft.draftRevision;
    this.#ancestorHtmls = [];
    this.replaceContent(localDraft);
    if (await this.saveLocally()) this.#removeLocalDraft(localDraft.editorId);
  }
}

function checkLength({ bodyHtml }: DraftContent): void {
  if (bodyHtml.length > MAX_REPORT_LENGTH)
    throw new ApiError('report_too_large');
}
