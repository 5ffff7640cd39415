import { once } from 'node:events';
import { createServer } from 'node:http';
import { httpBackend } from './httpBackend';

test.each([
  ['never answers', () => {}, 'timeout', 50],
  ['hangs up', response => response.destroy(), 'unreachable'],
  ['breaks off', response => response.write('{"user', () => response.destroy()), 'unreachable'],
  ['is a web page', response => response.end('<html>Welcome</html>'), 'garbled'],
  ['refuses', response => response.writeHead(503).end(), 503],
])('a server that %s', async (_what, answer, failure, timeout = undefined) => {
  const server = createServer((_request, response) => answer(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const backend = httpBackend(`http://127.0.0.1:${server.address().port}`, timeout);
  const error = await backend.signIn({ refreshToken: 'token' }).catch(thrown => thrown);
  server.close().closeAllConnections();
  expect(error.failure).toBe(failure);
});
