/** Names the kind of failure and where it happened. A message may quote a record, so it stays out. */
export function logFailure(during: string, error: unknown): void {
  const { name, code, stack = '' } = error as Partial<Error> & { code?: string };
  const frames = stack.split('\n').filter(line => /^ {4}at .*:\d+:\d+\)?$/.test(line));
  console.error(
    [`${new Date().toISOString()} ${during} failed: ${code ?? name}`, ...frames].join('\n'),
  );
}
