import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { fileURLToPath } from 'node:url';
import open from 'open';
import { pdfEndpoint } from './pdfEndpoint';

// The data belongs to the origin, so the port stays the same from run to run.
const DEFAULT_PORT = 8417;
// The same path from this file and from its bundle, build/bin/app.mjs.
const ROOT = fileURLToPath(new URL('../../build/web', import.meta.url));

async function serve(port: number) {
  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: ROOT });
  await server.register(pdfEndpoint);
  const url = await server.listen({ host: '127.0.0.1', port });
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => void server.close().finally(() => process.exit()));
  console.log(`Resume Job Tracker is at ${url}`);
  if (process.stdout.isTTY && !process.env.CI) await open(url).catch(() => undefined);
}

const port = Number(process.env.PORT || DEFAULT_PORT);
serve(port).catch((error: NodeJS.ErrnoException) => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${port} is in use; the app may already be running at http://127.0.0.1:${port}. Another PORT opens it with separate data.`
      : error.message,
  );
  process.exitCode = 1;
});
