import { MS_PER_SECOND } from '@tukki/transit';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { BackgroundTask } from '../common/backgroundTask';
import type { Config } from '../config';

/** Above the 60 s idle timeout of common proxies, which otherwise reuse a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65 * MS_PER_SECOND;
const REQUEST_TIMEOUT_MS = 30 * MS_PER_SECOND;
const CONNECTION_BACKLOG = 4096;
const IDLE_SWEEP_INTERVAL_MS = 50;

export interface HttpServer extends BackgroundTask {
  port: number;
}

/** `stop` refuses new connections and resolves once the requests in progress have completed. */
export async function listen(app: RequestListener, { HOST, PORT }: Config): Promise<HttpServer> {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS },
    app,
  );
  await once(server.listen({ host: HOST, port: PORT, backlog: CONNECTION_BACKLOG }), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      // `close` leaves busy keep-alive connections open, whether they are reused or fall idle.
      server.prependListener('request', (_, response) => response.setHeader('Connection', 'close'));
      const sweepTimer = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
      await once(server.close(), 'close');
      clearInterval(sweepTimer);
    },
  };
}
