import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createTemporaryDirectory } from '../../../dev/system/createTemporaryDirectory.ts';

/**
 * Mounts a tmpfs in a private user and mount namespace, which takes no privilege.
 * Returns null on a system that doesn't allow it.
 */
export async function createSmallDisk(byteCount) {
  await using resources = new AsyncDisposableStack();
  const { path: mountPoint } = resources.use(
    await createTemporaryDirectory('disk'),
  );
  // The namespace, and the mount with it, ends when stdin closes.
  const script = 'mount -t tmpfs -o "size=$1" tmpfs "$2" && echo && exec cat';
  const child = spawn(
    'unshare',
    [
      '--map-root-user',
      '--mount',
      'sh',
      '-c',
      script,
      'sh',
      `${byteCount}`,
      mountPoint,
    ],
    { stdio: ['pipe', 'pipe', 'ignore'] },
  );
  const closed = once(child, 'close').then(
    () => false,
    () => false,
  );
  if (!(await Promise.race([once(child.stdout, 'data'), closed]))) return null;
  resources.defer(async () => {
    child.stdin.end();
    await closed;
  });
  return Object.assign(resources.move(), {
    directory: `/proc/${child.pid}/root${mountPoint}`,
  });
}
