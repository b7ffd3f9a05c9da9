export function getDeviceTimezone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
