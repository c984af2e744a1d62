import { MS_PER_SECOND } from '@tukki/transit';
import axios, { AxiosError, HttpStatusCode, type AxiosResponse } from 'axios';

import { ApiError } from './errors';
import { recordServerDate } from './serverClock';

declare module 'axios' {
  interface InternalAxiosRequestConfig {
    sentAtMs?: number;
  }
}

const REQUEST_TIMEOUT_MS = 10 * MS_PER_SECOND;
const BODYLESS_STATUSES = [HttpStatusCode.NoContent, HttpStatusCode.NotModified];

interface ApiSession {
  getToken: () => string | undefined;
  /** Called when the server answers 401 to the current token. */
  onTokenRejected: () => void;
}

let apiSession: ApiSession | undefined;

/** Rejects with `ApiError`, or with axios's `CanceledError` for an aborted request. */
export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  headers: { Accept: 'application/json' },
  transitional: { clarifyTimeoutError: true },
  // checkResponse classifies every status.
  validateStatus: null,
});

export function configureApiClient(baseUrl: string, session: ApiSession): void {
  apiClient.defaults.baseURL = baseUrl;
  apiSession = session;
}

export function formatAuthorization(token: string): string {
  return `Bearer ${token}`;
}

function getCurrentAuthorization(): string | undefined {
  const token = apiSession?.getToken();
  return token && formatAuthorization(token);
}

function checkResponse(response: AxiosResponse): AxiosResponse {
  const { status, data, headers, config } = response;
  // axios leaves a body that is not JSON as a string.
  const isFromApi = BODYLESS_STATUSES.includes(status) || (typeof data === 'object' && data);
  if (isFromApi && config.sentAtMs !== undefined) {
    recordServerDate(headers.date, config.sentAtMs, Date.now());
  }

  const details = {
    status,
    code: data?.code,
    retryAfterSeconds: Number(headers['retry-after']) || undefined,
  };
  if (status >= HttpStatusCode.InternalServerError) {
    throw new ApiError('server', config.url, details);
  }
  if (!isFromApi) throw new ApiError('invalid_response', config.url, { status });
  if (status === HttpStatusCode.Unauthorized) {
    const authorization = config.headers.Authorization;
    if (authorization && authorization === getCurrentAuthorization()) apiSession?.onTokenRejected();
    throw new ApiError('unauthorized', config.url, details);
  }
  if (status >= HttpStatusCode.BadRequest) throw new ApiError('client', config.url, details);
  return response;
}

function throwTransportError(error: unknown): never {
  if (!axios.isAxiosError(error) || error.code === AxiosError.ERR_CANCELED) throw error;
  throw new ApiError(
    error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network',
    error.config?.url,
  );
}

apiClient.interceptors.request.use((config) => {
  config.headers.Authorization ??= getCurrentAuthorization();
  config.sentAtMs = Date.now();
  return config;
});
apiClient.interceptors.response.use(checkResponse, throwTransportError);
