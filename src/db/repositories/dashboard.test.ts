import fc from 'fast-check';
import { percentOf } from '../../domain/dashboard';
import { STATUSES } from '../../domain/records/application';
import { application, event } from '../../testing/backupFiles';
import { testDatabase } from '../../testing/testDatabase';
import { changeStatus } from './applications';
import { readDashboard } from './dashboard';

const WEDNESDAY = new Date(2025, 0, 8, 12).getTime();

async function dashboardOf(applications, { events = [], now = WEDNESDAY } = {}) {
  const database = await testDatabase();
  await database.write(async change => {
    await change.save(
      'applications',
      applications.map((fields, index) => application(`a${index}`, fields)),
    );
    await change.save('statusEvents', events);
  });
  return readDashboard(database.sql, now);
}

const rates = ({ interviews, responses }) => [percentOf(interviews), percentOf(responses)];

test('Draft, Sent, Interview and Rejected give 33 % and 67 %, also without events', async () => {
  const dashboard = await dashboardOf(STATUSES.slice(0, 4).map(status => ({ status })));
  expect(rates(dashboard)).toEqual([33, 67]);
  expect(dashboard.counts).toEqual({ draft: 1, sent: 1, interview: 1, rejected: 1, accepted: 0 });
});

test('those that left Draft without an applied day are counted apart', async () => {
  const sent = [undefined, '2025-01', '2025-01-07'].map(appliedAt => ({
    status: 'sent',
    appliedAt,
  }));
  expect((await dashboardOf([{}, ...sent])).undated).toBe(2);
});

test('drafts alone give no rates', async () => {
  expect(rates(await dashboardOf([{}]))).toEqual([undefined, undefined]);
});

test('an event that only leaves Interview shows that it was reached', async () => {
  const events = [event('s', 'a0', { from: 'interview', to: 'rejected' })];
  expect(rates(await dashboardOf([{ status: 'rejected' }], { events }))).toEqual([100, 100]);
});

test.each([
  ['Monday morning', new Date(2025, 0, 6, 0, 1)],
  ['Sunday night', new Date(2025, 0, 12, 23, 59)],
])('on %s, twelve weeks start on Mondays and hold what was sent in them', async (_name, now) => {
  const days = [
    '2024-10-20',
    '2024-10-21',
    '2024-10-27',
    '2024-10-28',
    '2024-12-30',
    '2025-01-05',
    '2025-01-06',
    '2025-01-13',
    '2024-12',
    '2025',
  ];
  const { weeks } = await dashboardOf(
    [
      ...days.map(appliedAt => ({ status: 'sent', appliedAt })),
      { status: 'draft', appliedAt: '2025-01-06' },
    ],
    { now: now.getTime() },
  );
  expect([weeks[0].monday, weeks[11].monday]).toEqual(['2024-10-21', '2025-01-06']);
  expect(weeks.map(({ count }) => count)).toEqual([2, 1, 0, 0, 0, 0, 0, 0, 0, 0, 2, 1]);
});

test('the rates follow from the paths that live applications took', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.record({
          path: fc.array(fc.constantFrom(...STATUSES), { maxLength: 4 }),
          deleted: fc.boolean(),
        }),
      ),
      async stories => {
        const database = await testDatabase();
        await database.write(async change => {
          for (const [index, { path, deleted }] of stories.entries()) {
            await change.save('applications', application(`a${index}`));
            for (const status of path) await changeStatus(change, `a${index}`, status);
            if (deleted) await change.remove('applications', `a${index}`);
          }
        });
        const paths = stories
          .filter(({ deleted }) => !deleted)
          .map(({ path }) => ['draft', ...path]);
        const count = test => paths.filter(test).length;
        expect(await readDashboard(database.sql, WEDNESDAY)).toMatchObject({
          total: paths.length,
          interviews: {
            part: count(path => path.includes('interview')),
            whole: count(path => path.some(status => status !== 'draft')),
          },
          responses: {
            part: count(path => !['draft', 'sent'].includes(path.at(-1))),
            whole: count(path => path.at(-1) !== 'draft'),
          },
        });
      },
    ),
    { numRuns: 50 },
  ));
