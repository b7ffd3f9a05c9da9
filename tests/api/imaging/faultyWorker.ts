/** Stands in for the transcoding worker. */
export default function runTask(task) {
  if (task === 'crash') process.exit(1);
  if (task === 'hang')
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  return task;
}
