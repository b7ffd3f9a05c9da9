export function joinDetails(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
