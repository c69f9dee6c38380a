import { bytesSchema, endpoints, noContentSchema, problemSchema, type Endpoint } from '@companion/domain';
import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { CallInput, Transport } from './api.ts';
import { offlineFailure, problemFailure, timeoutFailure, unreadableFailure } from './call-failure.ts';

export const CALL_TIMEOUT_MS = 15_000;
// A photo on a weak signal would never finish within the usual time, and no screen waits for one.
const FILE_TIMEOUT_MS = 180_000;

function toRequest(endpoint: Endpoint, { params = {}, query, body }: CallInput): AxiosRequestConfig {
  const url = endpoint.path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(params[name] ?? ''));
  const request = { method: endpoint.method, url, params: query };
  if (body instanceof Uint8Array) {
    const headers = { 'Content-Type': 'application/octet-stream' };
    // axios sends a view's whole buffer, so the bytes get a buffer of their own.
    return { ...request, data: new Uint8Array(body).buffer, headers, timeout: FILE_TIMEOUT_MS };
  }
  if (endpoint.reply === bytesSchema) return { ...request, responseType: 'arraybuffer', timeout: FILE_TIMEOUT_MS };
  return { ...request, data: body };
}

function readProblem({ data, headers, config }: AxiosResponse): unknown {
  if (!String(headers['content-type']).startsWith('application/problem+json')) return undefined;
  return config.responseType === 'arraybuffer' ? JSON.parse(new TextDecoder().decode(data)) : data;
}

function readReply(endpoint: Endpoint, response: AxiosResponse): unknown {
  const { status, data } = response;
  if (status >= 300) {
    // Only our own problem document is believed, so a proxy's 401 or 410 neither signs out nor wipes.
    const problem = problemSchema.safeParse(readProblem(response));
    throw problem.success ? problemFailure(problem.data) : unreadableFailure(status);
  }
  if (endpoint.reply === bytesSchema) return new Uint8Array(data);
  // A Wi-Fi login page answers 200 to anything, which must not pass for success.
  if (endpoint.reply === noContentSchema && status === 204) return undefined;
  const reply = endpoint.reply.safeParse(data);
  if (!reply.success) throw unreadableFailure(status);
  return reply.data;
}

export function httpTransport(serverAddress: string, timeout = CALL_TIMEOUT_MS): Transport {
  const defaults = {
    baseURL: `${serverAddress}/api`,
    timeout,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  };
  return async (name, input, token) => {
    const endpoint: Endpoint = endpoints[name];
    const request = toRequest(endpoint, input);
    const headers = { ...request.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    const response = await axios.request({ ...defaults, ...request, headers }).catch((error: unknown) => {
      throw isAxiosError(error) && error.code === 'ETIMEDOUT' ? timeoutFailure() : offlineFailure();
    });
    return readReply(endpoint, response);
  };
}
