import { once } from 'node:events';
import net, { type AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

export interface StatementRecorder extends Disposable {
  /** The database's URL through the recorder. */
  url: string;
  /** Returns the statements since the previous call, without health checks and those that frame a transaction. */
  takeStatements: () => string[];
}

const OVERHEAD_PATTERN =
  /^((SELECT)?$|BEGIN|SELECT; COMMIT|ROLLBACK|SET (?![^]*SELECT))/;

/** Reads a client's side of a connection; see "Message Formats" in PostgreSQL's manual. */
function createMessageReader(
  recordStatement: (text: string) => void,
): (chunk: Buffer) => void {
  const textsByName = new Map<string, string>();
  let pending = Buffer.alloc(0);
  // The startup message has no type byte.
  let typeLength = 0;
  return (chunk) => {
    pending = Buffer.concat([pending, chunk]);
    while (pending.length >= typeLength + 4) {
      const end = typeLength + pending.readInt32BE(typeLength);
      if (pending.length < end) return;
      const type = pending.toString('ascii', 0, typeLength);
      const [first = '', second = ''] = pending
        .toString('utf8', typeLength + 4, end)
        .split('\0', 2);
      if (type === 'Q') recordStatement(first);
      if (type === 'P') textsByName.set(first, second);
      if (type === 'B') recordStatement(textsByName.get(second)!);
      pending = pending.subarray(end);
      typeLength = 1;
    }
  };
}

/** A proxy on loopback for connections without TLS. */
export async function startStatementRecorder(
  databaseUrl: string,
): Promise<StatementRecorder> {
  const { host, port } = new pg.Client(databaseUrl);
  const statements: string[] = [];
  const server = net.createServer({ noDelay: true }, (client) => {
    const upstream = host.startsWith('/')
      ? net.connect(`${host}/.s.PGSQL.${port}`)
      : net.connect({ host, port, noDelay: true });
    client.on(
      'data',
      createMessageReader((text) => statements.push(text)),
    );
    pipeline(client, upstream, client, () => undefined);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', `${(server.address() as AddressInfo).port}`);
  return {
    url: url.href,
    takeStatements: () =>
      statements.splice(0).filter((text) => !OVERHEAD_PATTERN.test(text)),
    [Symbol.dispose]: () => server.close(),
  };
}
