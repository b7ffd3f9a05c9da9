import type { CommunicationMethod, CriticalResult } from './schemas.ts';

export interface ResultEvent {
  kind: 'flagged' | 'escalated' | CommunicationMethod;
  at: string;
  /** The author of the flag, or who was told. */
  name?: string;
  recorderName?: string;
}

/** A result's history as the screen and the PDF show it, oldest first. */
export function listResultEvents({
  authorName,
  createdAt,
  escalatedAt,
  communications,
}: CriticalResult): ResultEvent[] {
  const events: ResultEvent[] = [
    { kind: 'flagged', at: createdAt, name: authorName },
    ...communications.map(
      ({ method, communicatedAt, recipientName, recorderName }) => ({
        kind: method,
        at: communicatedAt,
        name: recipientName,
        recorderName,
      }),
    ),
  ];
  if (escalatedAt) events.push({ kind: 'escalated', at: escalatedAt });
  return events.sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}
