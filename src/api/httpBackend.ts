import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { syncReplySchema, tokensSchema } from '../domain/sync/protocol';
import { BackendError, TIMEOUT_MS, type Backend, type Failure } from './backend';

function failureIn(error: unknown): Failure {
  if (!isAxiosError(error)) throw error;
  if (error.code === 'ETIMEDOUT') return 'timeout';
  // A reply that breaks off after its headers has a status of success.
  const status = error.response?.status ?? 0;
  return status >= 300 ? status : 'unreachable';
}

export function httpBackend(serverUrl: string, timeout = TIMEOUT_MS): Backend {
  const client = axios.create({
    baseURL: serverUrl,
    timeout,
    transitional: { clarifyTimeoutError: true },
    // These two apply under Node, where tests and benchmarks run.
    proxy: false,
    maxRedirects: 0,
  });

  async function post<Reply>(
    path: string,
    body: object,
    schema: z.ZodType<Reply>,
    config: AxiosRequestConfig,
  ) {
    // As text, which spares axios a deep copy of every record.
    const headers = { ...config.headers, 'Content-Type': 'application/json' };
    const { data } = await client
      .post<unknown>(path, JSON.stringify(body), { ...config, headers, transformRequest: [] })
      .catch((error: unknown) => Promise.reject(new BackendError(failureIn(error))));
    const reply = schema.safeParse(data);
    if (!reply.success) throw new BackendError('garbled');
    return reply.data;
  }

  return {
    signIn: (request, signal) => post('/auth/sign-in', request, tokensSchema, { signal }),
    async signOut(request, signal) {
      await post('/auth/sign-out', request, z.unknown(), { signal });
    },
    sync: (accessToken, request, signal) =>
      post('/sync', request, syncReplySchema, {
        signal,
        headers: { Authorization: `Bearer ${accessToken}` },
      }),
  };
}
