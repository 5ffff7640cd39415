import { expect, test } from '@playwright/test';
import Fastify from 'fastify';
import { writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { pathToFileURL } from 'node:url';
import { pdfEndpoint } from '../../web/host/pdfEndpoint';
import { readPdf } from '../support/pdf';

const PRINT = '/pdf?paper=a4&tagged=false';
let server;
let origin;
let visits;

async function start(options = {}) {
  visits = [];
  server = Fastify().register(pdfEndpoint, options);
  server.get('/spy/*', ({ url }) => String(visits.push(url)));
  origin = await server.listen({ host: '127.0.0.1', port: 0 });
}

function post(path, body = '', headers = { origin }) {
  return new Promise((resolve, reject) => {
    const options = {
      method: 'POST',
      agent: false,
      headers: { 'content-type': 'text/plain', ...headers },
    };
    const answer = async response =>
      resolve({
        status: response.statusCode,
        pages: response.headers['page-count'],
        body: await text(response),
      });
    request(origin + path, options, answer)
      .on('error', reject)
      .end(body);
  });
}

test.afterEach(() => server.close());

test('only the app’s own origin may print', async () => {
  await start();
  const { port } = new URL(origin);
  for (const headers of [
    {},
    { origin: 'null' },
    { origin: 'http://other.test' },
    { origin: 'http://127.0.0.1:1' },
    { origin: `http://other.test:${port}`, host: `other.test:${port}` },
  ]) {
    for (const path of [PRINT, '/pdf/start'])
      expect((await post(path, 'Text', headers)).status).toBe(403);
  }
  expect((await post('/pdf?paper=a0&tagged=false', 'Text')).status).toBe(400);
});

test('the printed page runs no script and reads neither the network nor a file', async ({}, info) => {
  await start();
  const file = info.outputPath('private.html');
  writeFileSync(file, 'Private');
  const html = `<meta http-equiv="refresh" content="0;url=${origin}/spy/refresh"><p>Plain</p>
    <script>document.write('Scripted')</script><img src="${origin}/spy/image"><link rel="stylesheet" href="${origin}/spy/style">
    <iframe src="${pathToFileURL(file)}"></iframe><iframe src="${origin}/spy/frame"></iframe>`;
  const { body } = await post(PRINT, html);
  expect((await readPdf(Buffer.from(body, 'base64'))).text).toBe('Plain');
  expect((await readPdf(Buffer.from((await post(PRINT, 'Next')).body, 'base64'))).text).toBe(
    'Next',
  );
  expect(visits).toEqual([]);
});

test('printing waits for the fonts, and fails rather than take another', async () => {
  await start();
  for (const source of ['data:font/ttf;base64,AAAA', `${origin}/spy/font`]) {
    const html = `<style>@font-face{font-family:Own;src:url(${source})}</style><p style="font-family:Own">Text</p>`;
    const { status, body } = await post(PRINT, html);
    expect([status, JSON.parse(body).message]).toEqual([
      500,
      'A font of the document could not be loaded',
    ]);
  }
  expect(visits).toEqual([]);
  expect((await post(PRINT, 'Next')).status).toBe(200);
});

test('jobs that arrive together each get their own pages', async () => {
  await start();
  const counts = [1, 2, 3, 4, 5, 12];
  const answers = await Promise.all(
    counts.map(count => post(PRINT, `<p style="break-after:page">Job ${count}</p>`.repeat(count))),
  );
  for (const [index, { pages, body }] of answers.entries()) {
    const pdf = await readPdf(Buffer.from(body, 'base64'));
    expect(pdf.pages.map(page => page.text)).toEqual(
      Array(counts[index]).fill(`Job ${counts[index]}`),
    );
    expect(Number(pages)).toBe(counts[index]);
  }
});

test('without a browser the endpoint says so', async () => {
  await start({ browserPath: '' });
  expect(JSON.parse((await post('/pdf/start')).body)).toEqual({ available: false });
  expect((await post(PRINT, 'Text')).status).toBe(503);
});
