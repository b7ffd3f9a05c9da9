import type pg from 'pg';
import { connectToDatabase } from '../database/connectToDatabase.ts';

const RECONNECT_DELAY_MS = 1000;
const PING_INTERVAL_MS = 20_000;

export interface ChannelListener extends AsyncDisposable {
  isConnected: () => boolean;
}

interface ChannelCallbacks {
  onMessage: (payload: string) => void;
  /** Messages are lost from now until `isConnected()` is true again. */
  onConnectionLost: () => void;
}

/** Otherwise a connection to a vanished host would look like one without messages. */
function endOnMissedPing(client: pg.Client): void {
  let isAnswered = true;
  const timer = setInterval(() => {
    if (!isAnswered) return void client.end();
    isAnswered = false;
    client.query('', () => (isAnswered = true));
  }, PING_INTERVAL_MS);
  client.on('end', () => clearInterval(timer));
}

/** Holds a LISTEN connection, and reopens it when it breaks. */
export async function listenToChannel(
  databaseUrl: string,
  channel: string,
  { onMessage, onConnectionLost }: ChannelCallbacks,
): Promise<ChannelListener> {
  let activeClient: pg.Client | null = null;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isDisposed = false;

  function scheduleReconnect(): void {
    clearTimeout(reconnectTimer);
    if (isDisposed) return;
    reconnectTimer = setTimeout(
      () => void openConnection().catch(scheduleReconnect),
      RECONNECT_DELAY_MS,
    );
  }

  async function openConnection(): Promise<void> {
    const client = await connectToDatabase(databaseUrl);
    client.on('error', () => void client.end());
    client.on('end', () => {
      activeClient = null;
      onConnectionLost();
      scheduleReconnect();
    });
    client.on('notification', ({ payload }) => onMessage(payload ?? ''));
    endOnMissedPing(client);
    await client.query(`LISTEN ${channel}`);
    activeClient = client;
    if (isDisposed) await client.end();
  }

  await openConnection();
  return {
    isConnected: () => activeClient !== null,
    async [Symbol.asyncDispose]() {
      isDisposed = true;
      clearTimeout(reconnectTimer);
      await activeClient?.end();
    },
  };
}
