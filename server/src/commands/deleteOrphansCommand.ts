import { deleteOrphanedObjects } from '../maintenance/deleteOrphanedObjects.ts';
import type { Command } from './Command.ts';

export const deleteOrphansCommand: Command = {
  options: { confirm: { type: 'boolean' } },
  async runCommand(services, { confirm }, printLine) {
    const { deletedCount, unconfirmedCount } = await deleteOrphanedObjects(
      services,
      { includesUnconfirmed: true, isConfirmed: confirm === true },
    );
    printLine(
      `Unreferenced files: ${deletedCount} deleted, ${unconfirmedCount} kept`,
    );
    if (unconfirmedCount > 0) {
      printLine(
        'The database was restarted or restored after the kept files were written. If no other copy of it needs this store, delete them with: npm run storage:delete-orphans -- --confirm',
      );
    }
    return 0;
  },
};
