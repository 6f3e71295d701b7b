import { errorSchema } from '@domain/api/errors';
import axios, { type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { REQUEST_TIMEOUT_MS } from '../config/limits';
import { ApiError } from './ApiError';
import { download } from './download';
import type { Answer, ApiRequest } from './types';

/** The reply of a call whose body, if it has one, is of no use to the app. */
export const noReply = z.unknown().transform(() => null);

export const UNEXPECTED_REPLY = 'unexpected_reply';

const BODILESS_STATUSES = [202, 204];
const PAYLOAD_TOO_LARGE = 413;

/** The path with its query, spelt the same whatever order the values came in. */
export function pathAndQuery({ path, query = {} }: ApiRequest): string {
  const pairs = Object.entries(query)
    .map(([name, value]) => [name, String(value ?? '')])
    .filter(([, text]) => text !== '')
    .sort();
  return axios.getUri({ url: path, params: Object.fromEntries(pairs) });
}

function toFailure({ status, data }: Answer): ApiError {
  const body = errorSchema.safeParse(data);
  if (body.success) {
    return new ApiError('refused', { ...body.data, status });
  }
  // A reverse proxy answers these two cases in its own words.
  if (status === PAYLOAD_TOO_LARGE) {
    return new ApiError('refused', { status, code: 'proxy_limit' });
  }
  return new ApiError(status >= 502 && status <= 504 ? 'unreachable' : 'not_wrenchline');
}

function uploading({ upload }: ApiRequest): AxiosRequestConfig | undefined {
  return (
    upload && {
      data: upload.content,
      // axios does not recognise React Native's Blob, and would send it as JSON.
      transformRequest: [],
      onUploadProgress: ({ progress = 0 }) => upload.onProgress(progress),
    }
  );
}

function exchange(url: string, request: ApiRequest): Promise<Answer> {
  if (request.saveTo) {
    return download(url, request.headers, request.saveTo);
  }
  return axios.request<unknown>({
    url,
    method: request.method ?? 'GET',
    data: request.body ?? (request.method === 'POST' ? {} : undefined),
    headers: request.headers,
    timeout: request.timeoutMs ?? REQUEST_TIMEOUT_MS,
    signal: request.signal,
    validateStatus: null,
    ...uploading(request),
  });
}

export type Send = typeof send;

/** One HTTP exchange. Only a reply in the shape that our server gives counts as a success. */
export async function send<Reply>(
  serverUrl: string,
  request: ApiRequest,
  schema: z.ZodType<Reply>,
): Promise<Reply> {
  const response = await exchange(serverUrl + pathAndQuery(request), request).catch(() => {
    throw new ApiError('unreachable');
  });

  if (response.status >= 300) {
    throw toFailure(response);
  }
  if (typeof response.data !== 'object' && !BODILESS_STATUSES.includes(response.status)) {
    throw new ApiError('not_wrenchline');
  }
  const reply = schema.safeParse(response.data);
  if (!reply.success) {
    throw new ApiError('not_wrenchline', {
      code: UNEXPECTED_REPLY,
      message: z.prettifyError(reply.error),
    });
  }
  return reply.data;
}
