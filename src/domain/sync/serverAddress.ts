// React Native's URL class is partial, so the address is read here.
const ADDRESS =
  /^(?:(https?):\/\/)?([\p{L}\p{N}_.-]+|\[[0-9a-f:.]+\])(?::(\d{1,5}))?(\/[^\s?#\\]*)?$/iu;
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

export type ServerAddress =
  | { url: string; error?: undefined }
  | { url?: undefined; error: 'validation.serverAddress' | 'validation.serverHttps' };

/** One spelling per server, since the address is part of an account's identity. */
export function serverAddress(typed: string): ServerAddress {
  const [, typedScheme, typedHost, typedPort, path = ''] =
    ADDRESS.exec(typed.normalize('NFKC').trim()) ?? [];
  const port = typedPort === undefined ? undefined : Number(typedPort);
  if (!typedHost || port === 0 || (port ?? 0) > 65535) return { error: 'validation.serverAddress' };
  const host = typedHost.toLowerCase();
  const isLoopback = LOOPBACK.includes(host);
  const scheme = typedScheme?.toLowerCase() ?? (isLoopback ? 'http' : 'https');
  if (scheme === 'http' && !isLoopback) return { error: 'validation.serverHttps' };
  const isDefault = port === undefined || port === (scheme === 'http' ? 80 : 443);
  return { url: `${scheme}://${host}${isDefault ? '' : `:${port}`}${path.replace(/\/+$/, '')}` };
}
