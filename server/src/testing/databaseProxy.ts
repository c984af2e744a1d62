import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Starts a loopback TCP proxy to PostgreSQL, whose interruption looks like a restart to clients. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isInterrupted = false;

  const server = createServer({ noDelay: true }, (client) => {
    if (isInterrupted) return void client.resetAndDestroy();
    sockets.add(client);
    const upstream = connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    pipeline(client, upstream, client, () => sockets.delete(client));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function interrupt() {
    isInterrupted = true;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: url.href,
    /** Drops the open connections and resets new ones until `resume`. */
    interrupt,
    resume: () => void (isInterrupted = false),
    close() {
      interrupt();
      server.close();
    },
  };
}
