import { spawn } from 'node:child_process';
import { once } from 'node:events';

export const PASSWORD = 'correct horse';

/** Takes no settings from the caller's environment, which could name a real database. */
function launch(settings, args = []) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts', ...args], {
    env: { PATH: process.env.PATH, PORT: '0', ...settings },
  });
  const run = { child, output: '', closed: once(child, 'close') };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', text => (run.output += text));
  return run;
}

export async function runCommand(settings, args, input = '') {
  const run = launch(settings, args);
  run.child.stdin.end(input);
  const [code] = await run.closed;
  return { code, output: run.output.trim() };
}

export async function startServer(settings) {
  const run = launch(settings);
  await Promise.race([once(run.child.stdout, 'data'), run.closed]);
  const url = /http:\S+/.exec(run.output)?.[0];
  if (!url) throw new Error(run.output);
  return {
    url,
    output: () => run.output,
    async stop(signal = 'SIGTERM') {
      run.child.kill(signal);
      return (await run.closed)[0];
    },
  };
}
