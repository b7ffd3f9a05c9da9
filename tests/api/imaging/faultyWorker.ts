/** Stands in for the transcoding worker. It increments a shared counter, if given one, and hangs. */
export default function runTask(task) {
  if (task === 'crash') process.exit(1);
  if (task instanceof Int32Array)
    Atomics.wait(task, 0, Atomics.add(task, 0, 1) + 1);
  return task;
}
