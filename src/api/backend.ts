import type { SignInRequest, SyncReply, SyncRequest, Tokens } from '../domain/sync/protocol';

/** The two calls. Both reject with a `BackendError`. */
export interface Backend {
  signIn(request: SignInRequest, signal?: AbortSignal): Promise<Tokens>;
  sync(accessToken: string, request: SyncRequest, signal?: AbortSignal): Promise<SyncReply>;
}

export const TIMEOUT_MS = 20_000;

/** An HTTP status, or why there was no usable answer. */
export type Failure = number | 'unreachable' | 'timeout' | 'garbled';

export class BackendError extends Error {
  constructor(readonly failure: Failure) {
    super(`The server call failed: ${failure}`);
  }
}

export const failureOf = (error: unknown) =>
  error instanceof BackendError ? error.failure : undefined;
