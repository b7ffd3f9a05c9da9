import { EventEmitter } from 'node:events';
import { PRIORITIES, type Priority } from '@sagitta/core/cases/schemas.ts';
import type { InstanceRefusalReason } from '@sagitta/core/reception/schemas.ts';
import { computeBackoffMs } from '../computeBackoffMs.ts';
import type { OrthancInstance } from '../orthanc/OrthancClient.ts';
import type { StudyRecord } from '../state/schemas.ts';
import type { StateDirectory } from '../state/StateDirectory.ts';

/** Fewer failures in a row are normal around an outage. */
const STALLED_FAILURE_COUNT = 3;

export interface UploadResult {
  instance: OrthancInstance;
  outcome: 'stored' | InstanceRefusalReason;
}

/** A study from its first new instance until its completion. Maps are keyed by Orthanc's instance ID. */
export interface OpenStudy extends StudyRecord {
  queuedInstances: Map<string, OrthancInstance>;
  /** What an earlier process left unsent. The first reconciliation queues those that still exist. */
  restoredInstanceIds: Set<string>;
  /** Of this process only. */
  results: Map<string, UploadResult>;
  activeTasks: Set<Task>;
  /** Whether to compare Orthanc's instances with the server's once nothing is queued. */
  isReconciliationDue: boolean;
  /** Orthanc has been up for its stable age without a new instance of this study. */
  isInactive: boolean;
  inactivityTimer: NodeJS.Timeout;
  /** Stable, and the server lacks none of it. */
  isDelivered: boolean;
  failureCount: number;
  /** How often the server lacked an instance that it had confirmed. */
  discrepancyCount: number;
  retryTimer?: NodeJS.Timeout;
}

/** An upload of `instance`, or else a reconciliation. */
export interface Task {
  study: OpenStudy;
  instance?: OrthancInstance;
}

export function isMoreUrgent(a: Priority, b: Priority): boolean {
  return PRIORITIES.indexOf(a) < PRIORITIES.indexOf(b);
}

/** The open studies, and which task comes next. No step for one instance visits other studies. */
export class Backlog extends EventEmitter<{
  /** A task may have become available. */
  task: [];
  /** A study was opened or closed. */
  change: [];
}> {
  readonly #state: StateDirectory;
  readonly #stableAgeMs: number;
  readonly #studiesById = new Map<string, OpenStudy>();
  /** The studies that have a task to start, in the order of service. */
  readonly #queues = PRIORITIES.flatMap((priority) =>
    (['reconciliation', 'upload'] as const).map((kind) => ({
      priority,
      kind,
      studies: new Set<OpenStudy>(),
    })),
  );

  constructor(state: StateDirectory, stableAgeMs: number) {
    super();
    this.#state = state;
    this.#stableAgeMs = stableAgeMs;
    for (const record of state.listStudies()) {
      this.#requestReconciliation(this.#openStudy(record));
    }
  }

  #openStudy(record: StudyRecord): OpenStudy {
    const study: OpenStudy = {
      ...record,
      queuedInstances: new Map(),
      restoredInstanceIds: this.#state.listUnsentInstanceIds(record.id),
      results: new Map(),
      activeTasks: new Set(),
      isReconciliationDue: false,
      isInactive: false,
      isDelivered: false,
      // A restarted Orthanc never announces the studies that it was receiving.
      inactivityTimer: setTimeout(() => {
        study.isInactive = true;
        this.#requestReconciliation(study);
      }, this.#stableAgeMs).unref(),
      failureCount: 0,
      discrepancyCount: 0,
    };
    this.#studiesById.set(study.id, study);
    this.emit('change');
    return study;
  }

  #getTaskKind(study: OpenStudy): 'reconciliation' | 'upload' | undefined {
    const { activeTasks } = study;
    const isReconciling = activeTasks.values().some((task) => !task.instance);
    if (study.retryTimer || isReconciling) return undefined;
    if (study.queuedInstances.size > 0) return 'upload';
    return study.isReconciliationDue && activeTasks.size === 0
      ? 'reconciliation'
      : undefined;
  }

  #updateQueues(study: OpenStudy): void {
    const taskKind = this.#getTaskKind(study);
    for (const { priority, kind, studies } of this.#queues) {
      if (priority === study.priority && kind === taskKind) studies.add(study);
      else studies.delete(study);
    }
  }

  #emitTask(study: OpenStudy): void {
    this.#updateQueues(study);
    this.emit('task');
  }

  #requestReconciliation(study: OpenStudy): void {
    study.isReconciliationDue = true;
    this.#emitTask(study);
  }

  /** Writes first, so that a failed write is repeated with the step that caused it. */
  updateRecord(study: OpenStudy, changes: Partial<StudyRecord>): void {
    this.#state.saveStudy({ ...study, ...changes });
    Object.assign(study, changes);
  }

  /** Takes in a new or overwritten instance, opening or reopening its study. */
  addInstance(id: string, priority: Priority, instance: OrthancInstance): void {
    const stage = 'receiving';
    let study = this.#studiesById.get(id);
    if (!study) {
      const record = { id, priority, stage, openedAtMs: Date.now() } as const;
      this.#state.saveStudy(record);
      study = this.#openStudy(record);
    }
    if (study.stage !== stage) this.updateRecord(study, { stage });
    if (isMoreUrgent(priority, study.priority)) {
      this.updateRecord(study, { priority });
    }
    this.#state.appendToJournal(id, 'queued', instance.id);
    this.restartInactivityTimer(study);
    study.isDelivered = false;
    study.restoredInstanceIds.delete(instance.id);
    study.queuedInstances.set(instance.id, instance);
    this.#emitTask(study);
  }

  markStable(studyId: string): void {
    const study = this.#studiesById.get(studyId);
    if (!study) return;
    if (study.stage === 'receiving')
      this.updateRecord(study, { stage: 'stable' });
    this.#requestReconciliation(study);
  }

  /** Queues instances that a reconciliation found missing, and another reconciliation after them. */
  requeueInstances(study: OpenStudy, instances: OrthancInstance[]): void {
    for (const instance of instances) this.#requeueInstance(study, instance);
    this.#requestReconciliation(study);
  }

  #requeueInstance(study: OpenStudy, instance: OrthancInstance): void {
    study.restoredInstanceIds.delete(instance.id);
    // An entry that is already there describes a newer file.
    if (!study.queuedInstances.has(instance.id)) {
      study.queuedInstances.set(instance.id, instance);
    }
  }

  restartInactivityTimer(study: OpenStudy): void {
    study.isInactive = false;
    study.inactivityTimer.refresh();
  }

  /** A scanner could send nothing while Orthanc was down, so that time is no sign of a finished study. */
  restartInactivityTimers(): void {
    this.#studiesById.forEach((study) => this.restartInactivityTimer(study));
  }

  /** Does nothing if an instance has arrived during the reconciliation. */
  closeStudy(study: OpenStudy): void {
    if (study.queuedInstances.size > 0) return;
    this.#state.deleteStudy(study.id);
    this.#studiesById.delete(study.id);
    clearTimeout(study.inactivityTimer);
    study.isReconciliationDue = false;
    this.emit('change');
  }

  postponeStudy(study: OpenStudy, failureCount: number): void {
    study.retryTimer = setTimeout(
      () => this.#resumeStudies([study]),
      computeBackoffMs(failureCount),
    ).unref();
  }

  #resumeStudies(studies: Iterable<OpenStudy>): void {
    for (const study of studies) {
      clearTimeout(study.retryTimer);
      study.retryTimer = undefined;
      this.#updateQueues(study);
    }
    this.emit('task');
  }

  /** After an outage, the studies that it interrupted regain their positions. */
  resumeAllStudies(): void {
    for (const { studies } of this.#queues) studies.clear();
    this.#resumeStudies(this.#studiesById.values());
  }

  peekTask(): Task | undefined {
    for (const { studies } of this.#queues) {
      const [study] = studies;
      if (!study) continue;
      const [instance] = study.queuedInstances.values();
      return { study, instance };
    }
    return undefined;
  }

  startTask(task: Task): void {
    const { study, instance } = task;
    if (instance) study.queuedInstances.delete(instance.id);
    else study.isReconciliationDue = false;
    study.activeTasks.add(task);
    this.#updateQueues(study);
  }

  finishTask(task: Task): void {
    const { study, instance } = task;
    if (instance && !study.queuedInstances.has(instance.id)) {
      this.#state.appendToJournal(study.id, 'sent', instance.id);
    }
    study.activeTasks.delete(task);
    study.failureCount = 0;
    this.#emitTask(study);
  }

  /** The task goes behind its study's others and the study waits, so a file that always fails blocks nothing else. */
  failTask(task: Task): void {
    const { study, instance } = task;
    study.activeTasks.delete(task);
    if (instance) this.#requeueInstance(study, instance);
    else study.isReconciliationDue = true;
    if (!study.retryTimer) this.postponeStudy(study, ++study.failureCount);
    this.#emitTask(study);
  }

  hasUndeliveredStudy(studyIds: string[]): boolean {
    return studyIds.some(
      (id) => this.#studiesById.get(id)?.isDelivered === false,
    );
  }

  hasStalledStudy(): boolean {
    return this.#studiesById
      .values()
      .some(
        ({ failureCount, discrepancyCount }) =>
          failureCount + discrepancyCount >= STALLED_FAILURE_COUNT,
      );
  }

  get studyCount(): number {
    return this.#studiesById.size;
  }

  countInstances(): number {
    let instanceCount = 0;
    for (const study of this.#studiesById.values()) {
      const uploads = [...study.activeTasks].filter((task) => task.instance);
      instanceCount +=
        study.queuedInstances.size +
        study.restoredInstanceIds.size +
        uploads.length;
    }
    return instanceCount;
  }
}
