import { WORDING } from '../../../../documents/resume/wording';
import { LANGUAGES } from '../../../../domain/language';
import { phoneIn } from './contacts';
import { topicNamed } from './headings';
import { periodsIn, wholePeriod } from './periods';

test.each([
  ['Jan 2020 – Present', '2020-01–now'],
  ['Sept. 2012 to May 2015', '2012-09–2015-05'],
  ['03/2019-11/2021', '2019-03–2021-11'],
  ['01.10.2016 bis 28.02.2021', '2016-10-01–2021-02-28'],
  ['seit 10/2012', '2012-10–now'],
  ['junio de 2022 - actualidad', '2022-06–now'],
  ['Août 2017 à ce jour', '2017-08–now'],
  ['Jan/2019 - Fev/2021', '2019-01–2021-02'],
  ['2021.09—2024.06', '2021-09–2024-06'],
  ['2020.04 - 至今', '2020-04–now'],
  ['平成26年4月〜令和元年9月', '2014-04–2019-09'],
  ['２０１８年４月～現在', '2018-04–now'],
  ['2011–13', '2011–2013'],
  ['Jun – Aug 2019', '2019-06–2019-08'],
  ['Nov – Feb 2020', '2019-11–2020-02'],
  ['Jun ’19 - Aug ’21', '2019-06–2021-08'],
  ['2018 –', '2018–now'],
])('reads the period %s', (text, expected) => {
  const { start, end, current } = wholePeriod(text);
  expect(`${start}–${current ? 'now' : end}`).toBe(expected);
});

test('an expected end and a season are known as such', () => {
  expect(wholePeriod('Expected May 2027')).toMatchObject({ start: '2027-05', expected: true });
  expect(wholePeriod('Summer 2019')).toMatchObject({ start: '2019', loose: true });
});

test('amounts are no dates, and dates no telephone numbers', () => {
  expect(periodsIn('Served 2000+ clients, 12019 orders and 2010s music')).toEqual([]);
  for (const text of ['(2020 – 2023)', '01.10.2016', 'IL 62701-1234', 'Gasse 31 12345'])
    expect(phoneIn(text)).toBeUndefined();
  expect(phoneIn('Tel. +49 (0)30 1234567')).toEqual({ from: 5, to: 22 });
});

test.each(LANGUAGES)('knows every heading that the app prints in %s', language => {
  const { ownDated, ownList, ownText, ...headings } = WORDING[language].headings;
  for (const [topic, heading] of Object.entries(headings))
    expect([heading, topicNamed(heading)]).toEqual([heading, { topic, exact: true }]);
});

test.each([
  ['W O R K  H I S T O R Y', 'experience'],
  ['Leadership and Work Experience', 'experience'],
  ['Volunteer Experience', 'volunteering'],
  ['Language Skills', 'language'],
  ['Programming Languages', 'skill'],
  ['Software Projects', 'project'],
  ['Informations de contact', 'contact'],
  ['Fort- und Weiterbildung', 'course'],
  ['项目经验', 'project'],
])('takes “%s” for %s', (heading, topic) => expect(topicNamed(heading)?.topic).toBe(topic));
