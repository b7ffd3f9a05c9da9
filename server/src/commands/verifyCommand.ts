import { StartupError } from '../infrastructure/startupErrors.ts';
import type {
  ObjectKind,
  ObjectReference,
} from '../maintenance/objectReferences.ts';
import { rebuildPack } from '../maintenance/rebuildPack.ts';
import {
  verifyStoredObjects,
  type ObjectStatus,
} from '../maintenance/verifyStoredObjects.ts';
import type { Command } from './Command.ts';

const DATE_PREFIX_PATTERN = /^(\d{4}(-(0[1-9]|1[0-2])(-[0-3]\d)?)?)?$/;

export const verifyCommand: Command = {
  options: { date: { type: 'string' } },
  async runCommand(services, { date = '' }, printLine) {
    if (typeof date !== 'string' || !DATE_PREFIX_PATTERN.test(date)) {
      throw new StartupError('--date must be YYYY, YYYY-MM or YYYY-MM-DD');
    }
    const countsByKind: Partial<
      Record<ObjectKind, Record<ObjectStatus, number>>
    > = {};
    const faultyPacks: ObjectReference[] = [];
    let intactCount = 0;
    let faultyFileCount = 0;
    for await (const object of verifyStoredObjects(services, date)) {
      const { status, kind, objectKey, tenantId, parentColumn, parentId } =
        object;
      countsByKind[kind] ??= {
        intact: 0,
        missing: 0,
        damaged: 0,
        unreadable: 0,
      };
      countsByKind[kind][status]++;
      if (status === 'intact') {
        intactCount++;
        continue;
      }
      printLine(
        `${status} ${kind} ${objectKey} tenant_id=${tenantId} ${parentColumn}=${parentId}`,
      );
      if (kind === 'pack' && status !== 'unreadable') faultyPacks.push(object);
      else faultyFileCount++;
    }
    for (const [kind, counts] of Object.entries(countsByKind)) {
      const parts = Object.entries(counts).map(
        ([status, count]) => `${count} ${status}`,
      );
      printLine(`${kind}: ${parts.join(', ')}`);
    }

    if (intactCount === 0 && faultyFileCount > 0) {
      printLine('No file is intact. Check STORAGE_DIRECTORY or S3_BUCKET.');
      return 1;
    }
    for (const pack of faultyPacks) await rebuildPack(services.database, pack);
    printLine(
      `Total: ${intactCount} intact, ${faultyFileCount} to restore, ${faultyPacks.length} queued for rebuilding`,
    );
    return faultyFileCount === 0 ? 0 : 1;
  },
};
