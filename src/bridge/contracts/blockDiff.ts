import type { BlockDiff, Typesetting } from './paginatorContract';

const blocksOf = (request?: Typesetting) => request?.document.parts[0]?.blocks ?? [];

function withBlocks({ document, interfaceLanguage }: Typesetting, blocks: string[]): Typesetting {
  const parts = document.parts.map((part, index) => (index === 0 ? { ...part, blocks } : part));
  return { document: { ...document, parts }, interfaceLanguage };
}

/** Leaves out the blocks that the page has from the request before, so that a key sends one block. */
export function diffBlocks(request: Typesetting, before?: Typesetting): BlockDiff {
  const [now, old] = [blocksOf(request), blocksOf(before)];
  const most = Math.min(now.length, old.length);
  let [head, tail] = [0, 0];
  while (head < most && now[head] === old[head]) head++;
  while (head + tail < most && now[now.length - 1 - tail] === old[old.length - 1 - tail]) tail++;
  return { ...withBlocks(request, now.slice(head, now.length - tail)), kept: { head, tail } };
}

export function applyBlockDiff({ kept, ...request }: BlockDiff, before?: Typesetting): Typesetting {
  if (!kept) return request;
  const old = blocksOf(before);
  const [head, tail] = [old.slice(0, kept.head), old.slice(old.length - kept.tail)];
  return withBlocks(request, [...head, ...blocksOf(request), ...tail]);
}
