import { HttpStatusCode, type AxiosRequestConfig } from 'axios';

import { apiClient } from './client';

export interface TaggedBody<TBody> {
  body: TBody;
  etag: string | null;
}

/** Sends the ETag of `cached`, and returns `cached` itself on a 304. */
export async function fetchIfModified<TBody>(
  url: string,
  cached: TaggedBody<TBody> | undefined,
  config: Pick<AxiosRequestConfig, 'params' | 'signal'>,
): Promise<TaggedBody<TBody>> {
  const response = await apiClient.get<TBody>(url, {
    ...config,
    headers: { 'If-None-Match': cached?.etag },
  });
  if (cached && response.status === HttpStatusCode.NotModified) return cached;
  return { body: response.data, etag: response.headers.etag ?? null };
}
