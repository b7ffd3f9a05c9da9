import pg from 'pg';
import { StartupError } from '../startupErrors.ts';

export async function connectToDatabase(
  databaseUrl: string,
): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 15_000,
    keepAlive: true,
  });
  try {
    await client.connect();
    return client;
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    const reason =
      message.startsWith('SASL') && !client.password
        ? 'a password is required, as in postgresql://user:password@host/database'
        : message || code;
    throw new StartupError(
      `Cannot connect to PostgreSQL at DATABASE_URL (${client.host}:${client.port}): ${reason}`,
      { cause },
    );
  }
}
