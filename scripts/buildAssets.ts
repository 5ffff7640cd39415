import { build } from 'esbuild';
import { cpSync, existsSync, mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { buildDocumentFonts } from './documentFonts';

// Builds what ships beside the JavaScript bundle: the interface fonts, and each page under webview/
// as one classic script with the files that its assets.ts lists.
const OUT = 'build/assets';

const POLICY = [
  "default-src 'none'",
  "script-src 'self' file: 'wasm-unsafe-eval'",
  "style-src 'unsafe-inline'",
  'img-src data:',
  "font-src 'self' file: data:",
  "connect-src 'self' file:",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

const pageHtml = (page: string) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${page}</title>
<body><script src="${page}.js"></script></body>
</html>
`;

async function buildPage(page: string) {
  await build({
    entryPoints: [`webview/${page}/main.ts`],
    outfile: `${OUT}/webview/${page}.js`,
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['chrome90', 'safari15'],
    loader: { '.css': 'text' },
    logOverride: { 'empty-import-meta': 'silent' },
  });
  writeFileSync(`${OUT}/webview/${page}.html`, pageHtml(page));
  const list = `webview/${page}/assets.ts`;
  if (!existsSync(list)) return;
  const { assets } = (await import(pathToFileURL(list).href)) as { assets: Record<string, string> };
  for (const [target, source] of Object.entries(assets)) {
    cpSync(join('node_modules', source), `${OUT}/webview/${target}`, { recursive: true });
  }
}

async function main() {
  rmSync(OUT, { recursive: true, force: true });
  mkdirSync(`${OUT}/webview`, { recursive: true });
  for (const weight of ['400Regular', '600SemiBold', '700Bold']) {
    cpSync(
      `node_modules/@expo-google-fonts/poppins/${weight}/Poppins_${weight}.ttf`,
      `${OUT}/fonts/Poppins-${weight.slice(3)}.ttf`,
    );
  }
  cpSync('FONT-LICENSES.txt', `${OUT}/fonts/FONT-LICENSES.txt`);
  await buildDocumentFonts(`${OUT}/webview`);
  await Promise.all(
    readdirSync('webview')
      .filter(page => existsSync(`webview/${page}/main.ts`))
      .map(buildPage),
  );
}

void main();
