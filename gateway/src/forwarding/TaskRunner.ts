import type { Services } from '../Services.ts';
import { isMoreUrgent, type Task } from './Backlog.ts';
import { reconcileStudy } from './reconcileStudy.ts';
import { uploadInstance } from './uploadInstance.ts';

export const MAX_ACTIVE_TASKS = 6;
/** Orthanc holds each file that it serves in memory, and one large file fills the link anyway. */
const MAX_ACTIVE_BYTES = 16 * 1024 * 1024;

interface TaskRunnerOptions {
  canStartTasks: () => boolean;
  onFailure: (task: Task, error: unknown) => void;
}

/** Runs the backlog's tasks, several at a time. */
export class TaskRunner {
  readonly #services: Services;
  readonly #options: TaskRunnerOptions;
  readonly #runsByTask = new Map<Task, Promise<void>>();

  constructor(services: Services, options: TaskRunnerOptions) {
    this.#services = services;
    this.#options = options;
  }

  /** Less urgent tasks don't count, so a STAT study never waits for a routine file. */
  #hasCapacity({ study, instance }: Task): boolean {
    const competingTasks = [...this.#runsByTask.keys()].filter(
      (task) => !isMoreUrgent(study.priority, task.study.priority),
    );
    const byteCount = competingTasks.reduce(
      (sum, task) => sum + (task.instance?.byteCount ?? 0),
      0,
    );
    return (
      competingTasks.length < MAX_ACTIVE_TASKS &&
      (!instance || byteCount < MAX_ACTIVE_BYTES)
    );
  }

  startTasks(): void {
    const { backlog } = this.#services;
    while (this.#options.canStartTasks()) {
      const task = backlog.peekTask();
      if (!task || !this.#hasCapacity(task)) return;
      backlog.startTask(task);
      this.#runsByTask.set(task, this.#runTask(task));
    }
  }

  async #runTask(task: Task): Promise<void> {
    const { backlog } = this.#services;
    const run = task.instance
      ? uploadInstance(this.#services, task.study, task.instance)
      : reconcileStudy(this.#services, task.study);
    try {
      await run.finally(() => this.#runsByTask.delete(task));
      backlog.finishTask(task);
    } catch (error) {
      this.#options.onFailure(task, error);
      backlog.failTask(task);
    }
  }

  async waitForTasks(): Promise<void> {
    await Promise.all(this.#runsByTask.values());
  }
}
