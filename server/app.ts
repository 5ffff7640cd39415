import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyError, type FastifyInstance, type FastifyReply } from 'fastify';
import { ZodError } from 'zod';
import { exchange } from '../src/domain/sync/exchange';
import {
  MAX_BODY_BYTES,
  signInRequestSchema,
  signOutRequestSchema,
  syncRequestSchema,
} from '../src/domain/sync/protocol';
import { normalEmail } from './accounts';
import type { Config } from './config';
import type { Db } from './database';
import { AccountGone, accountLedger } from './ledger';
import { logFailure } from './log';
import { authenticate, refresh, signIn, signOut } from './sessions';
import { ATTEMPT_WINDOW_MS, forgetAttempts, mayAttempt } from './signInAttempts';

const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const AUTH_LIMITS = { bodyLimit: 16_000, config: { rateLimit: { max: 60, timeWindow: 60_000 } } };

const refuse = (reply: FastifyReply, status: number, error: string) =>
  reply.code(status).send({ error });
const unauthorized = (reply: FastifyReply) =>
  refuse(
    reply.header('www-authenticate', 'Bearer'),
    401,
    'The credentials are wrong or have expired',
  );

export async function createApp(
  db: Db,
  config: Config,
  now: () => number = Date.now,
): Promise<FastifyInstance> {
  const app = Fastify({
    trustProxy: config.TRUST_PROXY.length > 0 && config.TRUST_PROXY,
    requestTimeout: 120_000,
    // Refusing the whole body would let one odd record block every other.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
  });
  await app.register(cors, { origin: [LOOPBACK_ORIGIN, ...config.ALLOWED_ORIGINS], maxAge: 7200 });
  await app.register(rateLimit, { global: false });
  app.decorateRequest('userId', '');
  app.addHook(
    'onRequest',
    async (_request, reply) => void reply.header('cache-control', 'no-store'),
  );

  app.setErrorHandler((error: FastifyError, request, reply) => {
    if (error instanceof AccountGone) return unauthorized(reply);
    if (error instanceof ZodError) {
      const [issue] = error.issues;
      return refuse(reply, 400, `${issue?.path.join('.') || 'body'}: ${issue?.message}`);
    }
    if (error.statusCode && error.statusCode < 500)
      return refuse(reply, error.statusCode, error.message);
    logFailure(`${request.method} ${request.routeOptions.url}`, error);
    return refuse(reply, 500, 'The server failed');
  });

  app.get('/health', async () => {
    await db.selectFrom('migrations').select('step').execute();
    return { status: 'ok' };
  });

  app.post('/auth/sign-in', AUTH_LIMITS, async (request, reply) => {
    const body = signInRequestSchema.parse(request.body);
    if ('refreshToken' in body)
      return (await refresh(db, body.refreshToken, now())) ?? unauthorized(reply);
    const email = normalEmail(body.email);
    if (!(await mayAttempt(db, email, now())))
      return refuse(
        reply.header('retry-after', ATTEMPT_WINDOW_MS / 1000),
        429,
        'Too many attempts',
      );
    const tokens = await signIn(db, email, body.password, now());
    if (!tokens) return unauthorized(reply);
    await forgetAttempts(db, email);
    return tokens;
  });

  app.post('/auth/sign-out', AUTH_LIMITS, async (request, reply) => {
    await signOut(db, signOutRequestSchema.parse(request.body).refreshToken, now());
    return reply.code(204).send();
  });

  app.post(
    '/sync',
    {
      bodyLimit: MAX_BODY_BYTES,
      // Before the body is read, so that only users can make the server parse a large one.
      async onRequest(request, reply) {
        const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
        const userId = token && (await authenticate(db, token, now()));
        if (!userId) return unauthorized(reply);
        request.setDecorator('userId', userId);
      },
    },
    async (request, reply) => {
      const ledger = accountLedger(db, request.getDecorator<string>('userId'));
      const text = await exchange(ledger, syncRequestSchema.parse(request.body), now());
      return reply.type('application/json').send(text);
    },
  );

  return app;
}
