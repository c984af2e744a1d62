import { verify, type KeyObject } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo, Server, Socket } from 'node:net';

export interface Delivery {
  token: string;
  trackingId: string;
  kind: 'alert' | 'removed' | 'update' | 'end';
  /** The collapse id or tag. A notification replaces an earlier one with the same identifier. */
  identifier?: string;
  /** The APNs headers, or FCM's `android` options. */
  options: Record<string, unknown>;
  /** The APNs `aps` dictionary, or FCM's `data`. */
  payload: Record<string, unknown>;
  receivedAtMs: number;
}

export interface ErrorReply {
  status: number;
  reason: string;
  retryAfterSeconds?: number;
}

/** `disconnect` drops the request and its connection; `hold` delivers it and delays the reply. */
export type Fault = ErrorReply | 'disconnect' | { hold: Promise<unknown> };

export interface MockState {
  deliveries: Delivery[];
  /** The reasons of the requests that broke a documented rule. */
  violations: string[];
  /** Each request of that kind consumes one fault. */
  faults: Record<Delivery['kind'], Fault[]>;
  deadTokens: Set<string>;
}

export function createMockState(): MockState {
  return {
    deliveries: [],
    violations: [],
    faults: { alert: [], removed: [], update: [], end: [] },
    deadTokens: new Set(),
  };
}

/** Applies the next fault, or records `delivery`. Returns null for a successful reply. */
export async function receiveDelivery(
  state: MockState,
  delivery: Delivery,
): Promise<ErrorReply | 'disconnect' | null> {
  const fault = state.faults[delivery.kind].shift();
  if (fault === 'disconnect' || (fault && 'status' in fault)) return fault;
  state.deliveries.push(delivery);
  await fault?.hold;
  return null;
}

/** Returns the header and claims of `jwt` as one object, or null when its signature is invalid. */
export function verifyJwt(jwt: string, key: KeyObject): Record<string, unknown> | null {
  const [header = '', claims = '', signature = ''] = jwt.split('.');
  const isValid = verify(
    'sha256',
    Buffer.from(`${header}.${claims}`),
    { key, dsaEncoding: 'ieee-p1363' },
    Buffer.from(signature, 'base64url'),
  );
  const decodePart = (part: string) => JSON.parse(Buffer.from(part, 'base64url').toString());
  return isValid ? { ...decodePart(header), ...decodePart(claims) } : null;
}

/** Listens on a free loopback port. `close` also destroys the open connections. */
export async function listenOnLoopback(server: Server) {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const destroyConnections = () => sockets.forEach((socket) => socket.destroy());
  return {
    port: (server.address() as AddressInfo).port,
    destroyConnections,
    async close() {
      server.close();
      destroyConnections();
      await once(server, 'close');
    },
  };
}
