import { spawn, spawnSync } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { Channel } from '../../src/bridge/contracts/channel';
import { SHEETS } from '../../src/documents/paperSize';

const PYTHON = '/usr/bin/python3';

export const hasWebKit = () =>
  spawnSync('sh', [
    '-c',
    `command -v xvfb-run && ${PYTHON} -c "import gi; gi.require_version('WebKit2', '4.1')"`,
  ]).status === 0;

/** A built page in WebKitGTK, the nearest thing to iOS's WebView that runs on Linux. */
export async function openInWebKit(url, handlers) {
  const view = spawn('xvfb-run', ['-a', PYTHON, 'e2e/support/webkit.py', url], {
    env: { ...process.env, LANGUAGE: 'en', GTK_PRINT_BACKENDS: 'file', NO_AT_BRIDGE: '1' },
    stdio: ['pipe', 'pipe', 'ignore'],
  });
  const send = command => view.stdin.write(`${JSON.stringify(command)}\n`);
  const channel = new Channel(
    post => send({ post }),
    () => handlers,
  );
  const events = new EventEmitter().on('message', text => channel.receive(text));
  createInterface(view.stdout).on('line', line =>
    events.emit(...Object.entries(JSON.parse(line))[0]),
  );
  const ask = async command => {
    send(command);
    return (await once(events, 'result'))[0];
  };
  await once(events, 'message');
  return {
    remote: channel.remote,
    evaluate: source => ask({ evaluate: source }),
    async print(html, paper, path) {
      await ask({ html, uri: pathToFileURL(path).href, ...SHEETS[paper] });
      return readFileSync(path);
    },
    async close() {
      view.stdin.end();
      await once(view, 'exit');
    },
  };
}
