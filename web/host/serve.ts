import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { resolve } from 'node:path';

// The data belongs to the origin, so the port stays the same from run to run.
const DEFAULT_PORT = 8417;

async function serve() {
  const server = Fastify();
  await server.register(fastifyStatic, { root: resolve('build/web') });
  const url = await server.listen({
    host: '127.0.0.1',
    port: Number(process.env.PORT ?? DEFAULT_PORT),
  });
  console.log(`Resume Job Tracker is at ${url}`);
}

void serve();
