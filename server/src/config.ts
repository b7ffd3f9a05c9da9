import type { z } from 'zod';
import { configSchema } from './configSchema.ts';
import {
  SettingsError,
  type SettingsProblems,
} from './infrastructure/startupErrors.ts';

export type Config = z.infer<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** Receives the settings that are well-formed. Returns its problems, or throws SettingsError. */
export type SettingsCheck = (
  config: Partial<Config>,
) => SettingsProblems | void;

type SettingName = keyof Config;

/** Any setting of a group makes its `required` ones necessary. */
const SETTING_GROUPS: { required: SettingName[]; optional?: SettingName[] }[] =
  [
    { required: ['TLS_CERTIFICATE_FILE', 'TLS_KEY_FILE'] },
    { required: ['METRICS_PORT'], optional: ['METRICS_HOST'] },
    {
      required: ['TRANSCRIBER_URL'],
      optional: ['TRANSCRIBER_MODEL', 'TRANSCRIBER_API_KEY'],
    },
    {
      required: ['IMAGE_ANALYZER_URL'],
      optional: ['IMAGE_ANALYZER_MODEL', 'IMAGE_ANALYZER_API_KEY'],
    },
    {
      required: [
        'S3_ENDPOINT',
        'S3_BUCKET',
        'S3_ACCESS_KEY_ID',
        'S3_SECRET_ACCESS_KEY',
      ],
    },
    { required: ['VAPID_PRIVATE_KEY', 'VAPID_SUBJECT'] },
    {
      required: [
        'APNS_URL',
        'APNS_KEY_FILE',
        'APNS_KEY_ID',
        'APNS_TEAM_ID',
        'APNS_BUNDLE_ID',
      ],
    },
    { required: ['FCM_URL', 'FCM_KEY_FILE'] },
  ];

function checkGroups(settings: Environment): SettingsProblems {
  const problems: SettingsProblems = {};
  for (const { required, optional = [] } of SETTING_GROUPS) {
    const givenName = [...required, ...optional].find((name) => settings[name]);
    for (const name of required) {
      if (givenName && !settings[name])
        problems[name] = `not set, but ${givenName} needs it`;
    }
  }
  return problems;
}

function checkStorageChoice({
  STORAGE_DIRECTORY,
  S3_ENDPOINT,
  S3_BUCKET,
}: Environment): SettingsProblems {
  const hasBucket = Boolean(S3_ENDPOINT ?? S3_BUCKET);
  return {
    STORAGE_DIRECTORY: STORAGE_DIRECTORY
      ? hasBucket && 'expected either it or S3_ENDPOINT'
      : !hasBucket && 'not set, and neither is S3_ENDPOINT',
  };
}

function runCheck(
  check: SettingsCheck,
  config: Partial<Config>,
): SettingsProblems {
  try {
    return check(config) ?? {};
  } catch (error) {
    if (error instanceof SettingsError) return error.problems;
    throw error;
  }
}

/** An empty variable counts as unset. Throws one SettingsError with the first problem of each setting. */
export function parseConfig(
  environment: Environment,
  defaults: Environment = {},
  checks: SettingsCheck[] = [],
): Config {
  const settings = { ...defaults };
  for (const variableName of Object.keys(environment)) {
    // Node keeps the byte order mark of a .env file in its first name.
    const name = variableName.trim();
    const value = (environment[name] ?? environment[variableName])?.trim();
    if (value) settings[name] = value;
  }
  if (settings.PROCESS_ROLE?.toLowerCase() === 'worker') settings.PORT ??= '0';

  const config: Partial<Config> = {};
  const problems: SettingsProblems = {};
  for (const [name, schema] of Object.entries(configSchema.shape)) {
    const { data, error } = schema.safeParse(settings[name]);
    if (settings[name]?.includes('\ufffd'))
      problems[name] = 'not in UTF-8. Save the file with that encoding';
    else if (error)
      problems[name] = settings[name] ? error.issues[0]?.message : 'not set';
    else Object.assign(config, { [name]: data });
  }
  const results = [
    checkGroups(settings),
    checkStorageChoice(settings),
    ...checks.map((check) => runCheck(check, config)),
  ];
  for (const [name, message] of results.flatMap((result) =>
    Object.entries(result),
  )) {
    problems[name] ||= message;
  }
  if (Object.values(problems).some(Boolean)) throw new SettingsError(problems);
  return config as Config;
}
