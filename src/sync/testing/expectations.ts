import { isDeepStrictEqual } from 'node:util';
import { KINDS, PARENTS } from '../../domain/records/kinds';

/** Every piece of typed prose is a word that exists once and names its account. */
export const wordsIn = (value): string[] =>
  JSON.stringify(value ?? '').match(/(ada|bob)-\d+/g) ?? [];

export const keysIn = (user, lists): string[] =>
  KINDS.flatMap(kind => (lists[kind] ?? []).map(({ id }) => `${user}/${kind}/${id}`));

/** What people have made and not given up, kept apart from the code under test. */
export class Expectations {
  /** Prose that was saved, and that no user has replaced or deleted while it was in front of them. */
  words = new Set<string>();
  /** The key of each record that nobody has deleted, with that of its parent. */
  records = new Map<string, string | undefined>();

  made(user, kind, content) {
    const parent = PARENTS[kind];
    const parentKey = parent && `${user}/${parent.kind}/${content[parent.field]}`;
    this.records.set(`${user}/${kind}/${content.id}`, parentKey);
    wordsIn(content).forEach(word => this.words.add(word));
  }

  replaced(prose, word) {
    wordsIn(prose).forEach(old => this.words.delete(old));
    this.words.add(word);
  }

  /** Gives up these records, apart from what is in `spared`. */
  deleted(user, lists, spared = []) {
    const kept = new Set([...wordsIn(spared), ...spared.flatMap(view => keysIn(user, view))]);
    for (const word of wordsIn(lists)) if (!kept.has(word)) this.words.delete(word);
    for (const key of keysIn(user, lists)) if (!kept.has(key)) this.records.delete(key);
  }

  /** The broken invariants, each with its evidence, once all of an account's devices have synced. */
  broken(user, { views, histories, unreadableImages, onServer, latestStamp }) {
    const [view] = views;
    const [words, keys] = [wordsIn(view), keysIn(user, view)];
    const mine = (text: string) => text.startsWith(user);
    const findings = {
      'devices differ': views.filter(other => !isDeepStrictEqual(other, view)).map(() => user),
      'prose was lost': [...this.words].filter(word => mine(word) && !words.includes(word)),
      'a record that nobody deleted is gone': [...this.records]
        .filter(([key, parent]) => mine(key) && (!parent || this.records.has(parent)))
        .map(([key]) => key)
        .filter(key => !keys.includes(key)),
      'prose crossed accounts': [...words, ...wordsIn(onServer)].filter(word => !mine(word)),
      'a status contradicts its history': view.applications
        .filter(({ id, status }) => (histories[id][0]?.to ?? status) !== status)
        .map(({ id }) => id),
      'a photo was lost': [
        ...view.resumes.filter(({ photoUri }) => !photoUri).map(({ id }) => id),
        ...unreadableImages,
      ],
      'a record is dated in the future': KINDS.flatMap(kind => view[kind])
        .filter(({ updatedAt }) => Date.parse(updatedAt) > latestStamp)
        .map(({ id }) => id),
    };
    return Object.entries(findings)
      .filter(([, evidence]) => evidence.length > 0)
      .map(([invariant, evidence]) => `${invariant} (${evidence.join(', ')})`);
  }
}
