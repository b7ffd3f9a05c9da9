import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { SETTING_NAMES, type Settings } from './config.ts';
import { StartupError } from './errors.ts';

/** An empty line or a comment. */
const IGNORED_LINE_PATTERN = /^\s*([#;]|$)/;
/** `parseEnv` would cut the value short there. */
const UNQUOTED_HASH_PATTERN = /^[^=]*=(?!\s*['"`])([^#]*[^\s#])?#/;

/** A problem never quotes the line, which may hold a secret. */
function findLineProblem(line: string, name: string): string | undefined {
  if (line.includes('\ufffd')) return 'save the file with the encoding UTF-8';
  if (!SETTING_NAMES.includes(name))
    return `expected NAME=value, where NAME is one of ${SETTING_NAMES.join(', ')}`;
  return UNQUOTED_HASH_PATTERN.test(line)
    ? 'put a value that contains # in single quotes, or a space before a comment'
    : undefined;
}

/** `parseEnv` alone skips a mistyped line. */
function parseSettingLine(
  line: string,
  position: string,
): [name: string, value: string | undefined] {
  const [givenName = '', value] = Object.entries(parseEnv(line))[0] ?? [];
  const name = givenName.toUpperCase();
  const problem = findLineProblem(line, name);
  if (problem)
    throw new StartupError(`Invalid settings. ${position}: ${problem}`);
  return [name, value];
}

/** Reads UTF-8, and the UTF-16 that Windows PowerShell writes. */
export function readSettingsFile(filePath: string): Settings {
  let bytes: Buffer;
  try {
    bytes = readFileSync(filePath);
  } catch (error) {
    throw new StartupError(
      `Cannot read the settings file: ${(error as Error).message}`,
    );
  }
  const encoding = bytes[0] === 0xff ? 'utf-16le' : 'utf-8';
  const lines = new TextDecoder(encoding).decode(bytes).split(/\r\n?|\n/);
  return Object.fromEntries(
    lines.flatMap((line, index) =>
      IGNORED_LINE_PATTERN.test(line)
        ? []
        : [parseSettingLine(line, `Line ${index + 1} of ${filePath}`)],
    ),
  );
}
