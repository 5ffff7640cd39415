import type {
  SignInRequest,
  SignOutRequest,
  SyncReply,
  SyncRequest,
  Tokens,
} from '../domain/sync/protocol';

/** Each call rejects with a `BackendError`. */
export interface Backend {
  signIn(request: SignInRequest, signal?: AbortSignal): Promise<Tokens>;
  /** Ends the session that the token belongs to. A 1.0.0 server answers 404. */
  signOut(request: SignOutRequest, signal?: AbortSignal): Promise<void>;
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
