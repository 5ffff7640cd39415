import assert from 'node:assert/strict';
import { BackendError } from '../../api/backend';
import { StandIn } from '../../api/standIn';
import { exported } from '../../testing/backupFiles';
import { mergeBackup, replaceWithBackup } from '../../db/backup/importBackup';
import { storeImage } from '../../db/images';
import { OpenDraft } from '../../db/openDraft';
import { purge } from '../../db/purge';
import { readBackup } from '../../domain/backup/readBackup';
import { KINDS } from '../../domain/records/kinds';
import { richTextOf } from '../../domain/richText/richText';
import { FIRST_DATABASE } from '../../domain/settings';
import { testDatabase } from '../../testing/testDatabase';
import { claimDatabase, placeAccount } from '../accountDatabase';
import { authorized } from '../authorized';
import { listDirty } from '../outbox';
import { SyncClient } from '../syncClient';
import { CONTENT, TIME, visibleRecords } from './contents';
import { PIXELS } from './images';

const STEPS = 45;
const DAY = 24 * 60 * 60_000;
const USERS = ['ada', 'bob'];
const PROSE_KINDS = KINDS.filter(kind => kind !== 'statusEvents');

/** Every piece of typed prose is a word that exists once and names its account. */
const wordsIn = (value): string[] => JSON.stringify(value ?? '').match(/(ada|bob)-\d+/g) ?? [];

const proseOf = (kind, record) =>
  ({
    resumes: record.personal?.summary,
    entries: record.description,
    applications: record.notes,
  })[kind] ?? record.body;

function withProse(kind, record, word) {
  const text = richTextOf(word);
  if (kind === 'resumes') return { personal: { ...record.personal, summary: text } };
  return kind === 'applications'
    ? { notes: word }
    : { [kind === 'entries' ? 'description' : 'body']: text };
}

/** Three devices and two accounts on the stand-in, driven by one seed. */
class World {
  server = new StandIn();
  time = Date.parse(TIME);
  faulty = true;
  devices;
  /** Prose that was saved, and that no user has replaced or deleted while it was in front of them. */
  owed = new Set<string>();
  backups = { ada: [], bob: [] };
  serverBackup;
  lateRequests = [];
  count = 0;

  constructor(private state: number) {
    USERS.forEach(user => this.server.addUser(user, 'password'));
    this.devices = ['a', 'b', 'c'].map(writer => ({
      writer,
      skew: this.pick([0, 0, 3, -3, 3_600_000, -2 * DAY]),
      databases: new Map(),
      name: FIRST_DATABASE,
      user: 'ada',
    }));
  }

  random() {
    this.state = (this.state + 0x9e3779b9) | 0;
    let mixed = Math.imul(this.state ^ (this.state >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return ((mixed ^ (mixed >>> 15)) >>> 0) / 2 ** 32;
  }
  pick = list => list[Math.floor(this.random() * list.length)];
  fault = chance => this.faulty && this.random() < chance;
  word = device => `${device.user}-${++this.count}`;
  giveUp = value => wordsIn(value).forEach(word => this.owed.delete(word));

  async open(device, name = device.name) {
    if (!device.databases.has(name)) {
      const database = await testDatabase({
        writer: device.writer,
        now: () => this.time + device.skew,
      });
      device.databases.set(name, database);
    }
    return device.databases.get(name);
  }

  async signIn(device, user) {
    await this.closeEditor(device);
    device.tokens = await this.server.signIn({ email: user, password: 'password' });
    const account = { serverUrl: 'stand-in', userId: device.tokens.userId, email: user };
    const open = name => this.open(device, name);
    const { name } = await placeAccount(open, account);
    await claimDatabase(open, name, account);
    Object.assign(device, { name, user });
  }

  /** The first sign-in takes the device's data, so it is always to the account that typed it. */
  switchAccount(device) {
    return this.signIn(device, device.tokens ? this.pick(USERS) : device.user);
  }

  /** The stand-in behind a line that drops and repeats, while the users carry on. */
  line(device) {
    const call = async attempt => {
      if (this.fault(0.06)) throw new BackendError('unreachable');
      if (this.fault(0.08)) this.lateRequests.push(attempt);
      const reply = await attempt();
      if (this.fault(0.15)) await this.pick([this.type, this.edit, this.remove]).call(this, device);
      if (this.fault(0.08)) await this.sync(this.pick(this.devices));
      if (this.fault(0.08)) throw new BackendError('timeout');
      return reply;
    };
    return {
      signIn: request => call(() => this.server.signIn(request)),
      sync: async (token, request) => {
        if (Object.values(request.records).flat().length > 1 && this.fault(0.15))
          throw new BackendError(413);
        const pageBytes = this.fault(0.2) ? 600 : request.pageBytes;
        const reply = await call(() => this.server.sync(token, { ...request, pageBytes }));
        const last = (device.lastReplies ??= {})[device.user];
        device.lastReplies[device.user] = reply;
        return last && this.fault(0.04) ? last : reply;
      },
    };
  }

  async sync(device) {
    if (device.syncing) return undefined;
    if (!device.tokens) await this.signIn(device, device.user);
    device.syncing = true;
    const database = await this.open(device);
    const crash = () => assert(!this.fault(0.05), 'crash');
    const crashing = {
      ...database,
      write: (work, origin) => database.write(change => work(change).finally(crash), origin),
    };
    const save = async tokens => {
      crash();
      device.tokens = tokens;
    };
    let status;
    const client = new SyncClient({
      database: crashing,
      send: authorized(this.line(device), device.tokens, save),
      online: true,
      onStatus: next => (status = next),
      onReport: report => assert.deepEqual([report.refused, report.unreadable], [[], 0]),
    });
    await client.sync();
    await client.stop();
    device.syncing = false;
    if (status.phase === 'signInNeeded') device.tokens = undefined;
    if (status.error && !(status.error instanceof BackendError) && status.error.message !== 'crash')
      throw status.error;
    return status.phase;
  }

  async choose(device, kinds = PROSE_KINDS) {
    const database = await this.open(device);
    const visible = await visibleRecords(database);
    const all = kinds.flatMap(kind => visible[kind].map(record => ({ kind, record })));
    return { database, visible, ...this.pick(all) };
  }

  async create(device) {
    const { database, visible } = await this.choose(device);
    const kind = this.pick([...KINDS, 'entries']);
    const parents = { entries: visible.resumes, statusEvents: visible.applications }[kind];
    if (parents?.length === 0) return;
    // Both accounts count from one, so their ids collide.
    const made = (device.made ??= { ada: 0, bob: 0 });
    const id = `${device.writer}${++made[device.user]}`;
    const content = CONTENT[kind](id, this.word(device), parents && this.pick(parents).id);
    await database.write(change => change.save(kind, content));
    wordsIn(content).forEach(word => this.owed.add(word));
  }

  async edit(device) {
    const { database, kind, record } = await this.choose(device);
    if (!record) return;
    if (this.random() < 0.25) {
      const image = { resumes: 'photoUri', letters: 'logoUri', templates: 'signatureUri' }[kind];
      const fields = image
        ? { [image]: await storeImage(database, this.pick(PIXELS)) }
        : { location: `${++this.count}` };
      return database.write(change => change.update(kind, record.id, fields));
    }
    const word = this.word(device);
    await database.write(change => change.update(kind, record.id, withProse(kind, record, word)));
    this.giveUp(proseOf(kind, record));
    this.owed.add(word);
  }

  /** Types in an editor that stays open across syncs. */
  async type(device) {
    if (!device.editor) {
      const { database, kind, record } = await this.choose(device);
      if (!record) return;
      const draft = new OpenDraft(database, kind, record.id, {
        onError: assert.ifError,
        onOpen() {},
        onClose() {},
      });
      device.editor = { kind, draft, close: draft.subscribe(() => {}) };
    }
    const { kind, draft } = device.editor;
    await draft.flush();
    const { value } = draft.state;
    if (!value) return this.closeEditor(device);
    const word = this.word(device);
    draft.update(withProse(kind, value, word));
    // An action elsewhere in the app makes the editor reload before it has saved.
    if (this.random() < 0.3) await draft.reload();
    await draft.flush();
    this.giveUp(proseOf(kind, value));
    this.owed.add(word);
    if (this.random() < 0.3) await this.closeEditor(device);
  }

  async closeEditor(device) {
    device.editor?.close();
    await device.editor?.draft.flush();
    device.editor = undefined;
  }

  async remove(device) {
    const { database, visible, kind, record } = await this.choose(
      device,
      this.pick([PROSE_KINDS, ['resumes']]),
    );
    if (!record) return;
    await database.write(change => change.remove(kind, record.id));
    if (this.random() < 0.2) return database.write(change => change.restore(kind, record.id));
    this.giveUp([
      record,
      kind === 'resumes' && visible.entries.filter(entry => entry.resumeId === record.id),
    ]);
  }

  async backUp(device) {
    const file = await exported(await this.open(device));
    if (this.random() < 0.3) {
      for (const record of KINDS.flatMap(kind => file[kind]))
        Object.assign(record, { writer: undefined, seen: undefined });
    }
    this.backups[device.user].push(JSON.stringify(file));
  }

  async importBackup(device) {
    const text = this.pick(this.backups[device.user]);
    if (!text) return this.backUp(device);
    const { database, visible } = await this.choose(device);
    const backup = readBackup(JSON.parse(text));
    if (this.random() < 0.65) return mergeBackup(database, backup);
    await replaceWithBackup(database, backup);
    this.giveUp(visible);
  }

  async passMonth() {
    this.time += 33 * DAY;
    for (const device of this.devices) {
      await this.closeEditor(device);
      if (this.random() < 0.7) await (await this.open(device)).write(purge, 'sync');
    }
  }

  restoreServer() {
    if (this.serverBackup) this.server.accounts = new Map(this.serverBackup);
    else this.serverBackup = new Map(this.server.accounts);
  }

  actions = [
    [22, this.sync],
    [10, this.create],
    [16, this.edit],
    [9, this.type],
    [6, this.remove],
    [2, this.backUp],
    [4, this.importBackup],
    [3, this.switchAccount],
    [2, this.passMonth],
    [2, this.restoreServer],
    [1, () => this.server.expireAccessTokens()],
    [2, () => this.pick(this.lateRequests)?.().catch(() => {})],
  ].flatMap(([weight, action]) => Array(weight).fill(action));

  async settle(user) {
    for (const device of this.devices) await this.signIn(device, user);
    let quiet = 0;
    for (let turn = 0; quiet < this.devices.length; turn++) {
      assert(turn < 30, 'sync never comes to rest');
      const device = this.devices[turn % 3];
      const before = this.server.accounts.get(device.tokens.userId);
      assert.equal(await this.sync(device), 'idle');
      const clean = (await listDirty(await this.open(device))).length === 0;
      quiet = clean && before === this.server.accounts.get(device.tokens.userId) ? quiet + 1 : 0;
    }
  }

  async check(user) {
    const views = [];
    for (const device of this.devices) {
      const database = await this.open(device);
      const view = await visibleRecords(database);
      const images = await database.images.list();
      for (const name of JSON.stringify(view).match(/\w{64}\.png/g) ?? [])
        assert(images.includes(name));
      views.push(view);
    }
    views.forEach(view => assert.deepEqual(view, views[0]));
    const kept = wordsIn(views[0]);
    assert.deepEqual(
      [...this.owed].filter(word => word.startsWith(user) && !kept.includes(word)),
      [],
      'prose was lost',
    );
    const onServer = [
      ...(this.server.accounts.get(this.devices[0].tokens.userId)?.rows.values() ?? []),
    ];
    assert.deepEqual(
      [...kept, ...wordsIn(onServer)].filter(word => !word.startsWith(user)),
      [],
      'prose crossed accounts',
    );
    return Object.values(views[0])
      .flat()
      .filter(record => record.conflictOf).length;
  }
}

/** Throws unless all devices end equal, with no prose lost and none in the wrong account. Gives the number of conflict copies. */
export async function simulate(seed: number): Promise<number> {
  const world = new World(Math.imul(seed, 0x85ebca6b));
  try {
    for (let step = 0; step < STEPS; step++) {
      world.time += world.pick([0, 0, 1, 3, 1000]);
      const device = world.pick(world.devices);
      if (step < 3) await world.create(device);
      await world.pick(world.actions).call(world, device);
    }
    world.faulty = false;
    let copies = 0;
    for (const user of USERS) {
      await world.settle(user);
      copies += await world.check(user);
    }
    return copies;
  } finally {
    for (const { databases } of world.devices)
      for (const { sql } of databases.values()) await sql.destroy();
  }
}
