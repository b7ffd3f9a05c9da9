const TIME_PATTERN =
  /^(\d{1,2}?)(?:[:. ]?([0-5]\d))?\s*(?:([ap])\.?\s?(?:m\.?)?)?$/;

/** Returns `HH:mm`, or null. It reads `14:30`, `9.05`, `0905`, `2:30 pm` and `2pm`. */
export function parseTypedTime(text: string): string | null {
  const [, hourText, minutes, period] =
    TIME_PATTERN.exec(text.normalize('NFKC').trim().toLowerCase()) ?? [];
  const hour = Number(hourText);
  const isValid = period ? hour >= 1 && hour <= 12 : minutes && hour <= 23;
  if (!isValid) return null;
  const hourOfDay = period ? (hour % 12) + (period === 'p' ? 12 : 0) : hour;
  return `${`${hourOfDay}`.padStart(2, '0')}:${minutes ?? '00'}`;
}
