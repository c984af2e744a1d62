import {
  formatDateTime,
  MS_PER_DAY,
  type SegmentTimes,
  type VehiclePosition,
} from '@tukki/transit';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { Feed } from '@/models/feed';
import { apiClient } from '@/services/api/client';

import { createTestFeed } from './feed';

interface FakeRequest {
  /** Method and path with its query: `GET /vehicles?lineId=L1`. */
  line: string;
  params: Record<string, string | null>;
  headers: Record<string, unknown>;
  body: unknown;
}

interface FakeResponse {
  status?: number;
  /** A string is sent as it is, anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

/** `network_error` is a refused connection; `timeout` is silence until the request's timeout. */
type FakeOutcome = FakeResponse | 'network_error' | 'timeout';
type FakeHandler = FakeOutcome | ((request: FakeRequest) => FakeOutcome | Promise<FakeOutcome>);

export interface FakeApi {
  feed: Feed;
  feedEtag: string;
  vehicles: VehiclePosition[];
  segmentTimes: SegmentTimes;
  /** Server time minus phone time. Null sends no Date header, so the app keeps the phone's time. */
  clockOffsetMs: number | null;
  requests: FakeRequest[];
  /** Handlers by method and path: `GET /feed`. A route without one answers 404. */
  routes: Record<string, FakeHandler>;
  getRequestLines: () => string[];
}

export function createProblem(status: number, code = 'test_problem'): FakeResponse {
  return { status, body: { status, code, title: code } };
}

function createRoutes(api: FakeApi): FakeApi['routes'] {
  let sessionCount = 0;
  return {
    'POST /auth/accreditation': () => ({
      body: {
        token: `token-${++sessionCount}`,
        expiresAt: formatDateTime(Date.now() + 30 * MS_PER_DAY),
      },
    }),
    'DELETE /auth/session': { status: 204 },
    'GET /feed': ({ headers }) =>
      headers['If-None-Match'] === api.feedEtag
        ? { status: 304 }
        : { body: api.feed, headers: { etag: api.feedEtag } },
    'GET /vehicles': ({ params }) => ({
      body: api.vehicles.filter(({ lineId }) => lineId === (params.lineId ?? lineId)),
    }),
    'GET /segment-times': () => ({ body: api.segmentTimes }),
    'GET /trackings': { body: [] },
    'GET /airport-trip': { status: 204 },
  };
}

async function sendRequest(api: FakeApi, config: InternalAxiosRequestConfig) {
  const method = config.method!.toUpperCase();
  const request = {
    line: `${method} ${apiClient.getUri({ ...config, baseURL: '' })}`,
    params: config.params ?? {},
    headers: config.headers.toJSON(),
    body: config.data && JSON.parse(config.data),
  };
  api.requests.push(request);
  const handler = api.routes[`${method} ${config.url}`] ?? createProblem(404);
  const outcome = typeof handler === 'function' ? await handler(request) : handler;

  if (outcome === 'network_error') throw new AxiosError(outcome, AxiosError.ERR_NETWORK, config);
  if (outcome === 'timeout') {
    await new Promise((resolve) => setTimeout(resolve, config.timeout));
    throw new AxiosError(outcome, AxiosError.ETIMEDOUT, config);
  }
  const { status = 200, body = '', headers } = outcome;
  const date =
    api.clockOffsetMs === null ? '' : new Date(Date.now() + api.clockOffsetMs).toUTCString();
  const data = typeof body === 'string' ? body : JSON.stringify(body);
  return { status, statusText: '', config, data, headers: { date, ...headers } };
}

/** Replaces the transport under `apiClient`. Its interceptors and JSON parsing still run. */
export function installFakeApi(): FakeApi {
  const api: FakeApi = {
    feed: createTestFeed(),
    feedEtag: '"feed-1"',
    vehicles: [],
    segmentTimes: {},
    clockOffsetMs: null,
    requests: [],
    routes: {},
    getRequestLines: () => api.requests.map(({ line }) => line),
  };
  api.routes = createRoutes(api);
  apiClient.defaults.adapter = (config) => sendRequest(api, config);
  return api;
}
