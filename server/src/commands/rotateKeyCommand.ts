import {
  SettingsError,
  StartupError,
} from '../infrastructure/startupErrors.ts';
import { listMasterKeys } from '../infrastructure/storage/MasterKey.ts';
import { rotateMasterKey } from '../infrastructure/storage/masterKeyRegistry.ts';
import { checkEncryptionKey } from '../productionChecks.ts';
import type { Command } from './Command.ts';

export const rotateKeyCommand: Command = {
  options: {},
  async runCommand({ config, ownerDb }, _options, printLine) {
    const masterKeys = listMasterKeys(config);
    const [newKey, previousKey = newKey] = masterKeys;
    if (newKey.fingerprint === previousKey.fingerprint) {
      throw new StartupError(
        'Set STORAGE_ENCRYPTION_KEY to a new key, and STORAGE_PREVIOUS_ENCRYPTION_KEY to the one that it replaces.',
      );
    }
    const problems = checkEncryptionKey(config);
    if (problems.STORAGE_ENCRYPTION_KEY) throw new SettingsError(problems);
    const tenantCount = await rotateMasterKey(ownerDb, masterKeys);
    printLine(`Tenant keys wrapped by the new key: ${tenantCount}`);
    printLine(
      'Remove STORAGE_PREVIOUS_ENCRYPTION_KEY from the settings. Keep its value for as long as you keep older database backups.',
    );
    return 0;
  },
};
