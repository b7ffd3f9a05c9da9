/** A failure that the operator fixes in the settings. Entry points print only its message. */
export class StartupError extends Error {}

/** A message by setting name. A falsy value stands for no problem. */
export type SettingsProblems = Record<string, string | false | undefined>;

export class SettingsError extends StartupError {
  readonly problems: SettingsProblems;

  constructor(problems: SettingsProblems, options?: ErrorOptions) {
    const lines = Object.entries(problems)
      .filter(([, message]) => message)
      .map(([name, message]) => `\n  ${name}: ${message}`);
    super(`Invalid settings.${lines.join('')}`, options);
    this.problems = problems;
  }
}
