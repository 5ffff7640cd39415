import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { binaryKind } from './fileKind';
import { UserError } from './userError';

function decode(bytes: Uint8Array): string {
  try {
    // As a stream, so that a file cut inside a character is reported as cut short.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new UserError('error.jsonNotUtf8');
  }
}

/** The value in a JSON file, or a refusal that says what the file is instead. */
export function parseJsonFile(bytes: Uint8Array): unknown {
  const kind = binaryKind(bytes);
  if (kind) throw new UserError(`error.jsonIs.${kind}`);
  const text = decode(bytes).trim();
  if (text === '') throw new UserError('error.fileEmpty');
  if (/^\/[/*]/.test(text) && text.endsWith('}')) throw new UserError('error.jsonComments');
  if (!/^[[{]/.test(text)) throw new UserError('error.jsonNotJson');
  try {
    return JSON.parse(text);
  } catch (error) {
    if (hasComments(text)) throw new UserError('error.jsonComments');
    if (isCutShort(text)) throw new UserError('error.jsonCutShort');
    throw new UserError('error.jsonDamaged', { cause: (error as Error).message });
  }
}

/** Whether the text ends inside a string, an object or a list. */
function isCutShort(text: string): boolean {
  let depth = 0;
  let quoted = false;
  for (const [token] of text.matchAll(/\\.|["[\]{}]/g)) {
    if (token === '"') quoted = !quoted;
    else if (!quoted && token.length === 1) depth += token === '{' || token === '[' ? 1 : -1;
  }
  return quoted || depth > 0;
}

function hasComments(text: string): boolean {
  let quoted = false;
  for (const [token] of text.matchAll(/\\.|"|(?<=[\s,[{])\/[/*]/g)) {
    if (token === '"') quoted = !quoted;
    else if (!quoted && token.startsWith('/')) return true;
  }
  return false;
}
