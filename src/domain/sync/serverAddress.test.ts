import fc from 'fast-check';
import { serverAddress } from './serverAddress';

test.each([
  [' Sync.Example.org/ ', 'https://sync.example.org'],
  ['HTTPS://sync.example.org:443/Jobs//', 'https://sync.example.org/Jobs'],
  ['ｓｙｎｃ．example.org：8443', 'https://sync.example.org:8443'],
  ['localhost:8420', 'http://localhost:8420'],
  ['http://[::1]:8420/', 'http://[::1]:8420'],
  ['http://192.168.1.5', 'validation.serverHttps'],
  ['http://localhost.example.org', 'validation.serverHttps'],
  ['http://localhost:80@example.org', 'validation.serverAddress'],
  ['ftp://example.org', 'validation.serverAddress'],
  ['example.org:70000', 'validation.serverAddress'],
  ['', 'validation.serverAddress'],
])('%s gives %s', (typed, expected) => {
  const { url, error } = serverAddress(typed);
  expect(url ?? error).toBe(expected);
});

test('an accepted address is settled, and is plain HTTP only on loopback', () => {
  const parts = fc.constantFrom(
    'http://',
    'https://',
    'localhost',
    '127.0.0.1',
    'a.org',
    ':80',
    '/',
    '@',
    '\\',
    '#',
    '.',
  );
  fc.assert(
    fc.property(fc.array(parts, { maxLength: 5 }), typed => {
      const { url } = serverAddress(typed.join(''));
      if (!url) return;
      expect(serverAddress(url).url).toBe(url);
      if (!url.startsWith('https://'))
        expect(['localhost', '127.0.0.1']).toContain(new URL(url).hostname);
    }),
    { numRuns: 2000 },
  );
});
