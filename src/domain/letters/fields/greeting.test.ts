import { greetingFor, likelySurname } from './greeting';

test.each([
  ['de', { form: 'Herr', name: 'Müller' }, 'Sehr geehrter Herr Müller'],
  [
    'de',
    { form: 'Herrn', title: 'Dr.', first: 'Tom', name: 'Müller' },
    'Sehr geehrter Herr Dr. Müller',
  ],
  ['de', { form: 'w', name: 'von Arnim' }, 'Sehr geehrte Frau von Arnim'],
  ['de', { form: 'Frau Dr.', name: 'Roth' }, 'Sehr geehrte Frau Dr. Roth'],
  ['de', { name: 'Frau Prof. Dr. med. Roth' }, 'Sehr geehrte Frau Prof. Dr. med. Roth'],
  ['de', { form: 'Fam.', name: 'Yılmaz' }, 'Sehr geehrte Familie Yılmaz'],
  ['de', { form: 'divers', first: 'Kim', name: 'Roth' }, 'Guten Tag Kim Roth'],
  ['de', { contact: 'Anna Schmidt' }, 'Guten Tag Anna Schmidt'],
  ['de', { name: 'Schmidt', contact: 'Frau Anna Schmidt' }, 'Sehr geehrte Frau Schmidt'],
  ['de', { name: 'Jo Roth', contact: 'Frau Anna Schmidt' }, 'Guten Tag Jo Roth'],
  ['de', { name: 'Müller' }, 'Sehr geehrte Damen und Herren'],
  ['de', { form: 'Herr' }, 'Sehr geehrte Damen und Herren'],
  ['de', { form: 'Firma', name: 'Roth GmbH' }, 'Sehr geehrte Damen und Herren'],
  ['en', { form: 'female', first: 'Jane', name: 'Smith' }, 'Dear Ms. Smith'],
  ['en', { title: 'Mrs', first: 'Jane', name: 'Smith' }, 'Dear Mrs Smith'],
  ['en', { form: 'Mr', title: 'Dr.', name: 'Smith' }, 'Dear Dr. Smith'],
  ['en', { name: 'Mx Lee' }, 'Dear Mx Lee'],
  ['en', { name: 'M. Smith' }, 'Dear M. Smith'],
  ['en', { contact: 'Sam' }, 'Dear Sam'],
  ['en', {}, 'Dear Sir or Madam'],
  ['es', { form: 'Sra.', title: 'Dr.', name: 'García López' }, 'Estimada Dra. García López'],
  ['es', { name: 'Señor García' }, 'Estimado Sr. García'],
  ['es', { form: 'M', first: 'Álex', name: 'Ruiz' }, 'Buenos días, Álex Ruiz'],
  ['fr', { name: 'M. Dupont' }, 'Monsieur'],
  ['fr', { form: 'Mme', title: 'Pr', name: 'Roux' }, 'Madame la Professeure'],
  ['fr', { contact: 'Marie Dupont' }, 'Madame, Monsieur'],
  ['pt', { form: 'Senhora', name: 'Silva' }, 'Prezada Sra. Silva'],
  ['pt', { contact: 'Alex Silva' }, 'Prezado(a) Alex Silva'],
  ['ja', { first: '太郎', name: '山田' }, '山田 太郎 様'],
  ['ja', { contact: '山田様' }, '山田様'],
  ['ja', { title: '教授', name: '山田' }, '山田 先生'],
  ['zh', { form: '女', name: '王' }, '尊敬的王女士'],
  ['zh', { form: '先生', title: '教授', name: '王' }, '尊敬的王教授'],
  ['zh', { first: '小明', name: '王' }, '尊敬的王小明'],
  ['zh', { name: '王' }, '尊敬的先生/女士'],
])('in %s, %j is greeted with “%s”', (language, addressee, greeting) => {
  expect(greetingFor(addressee, language)).toBe(greeting);
});

test('a template’s own greeting stands in for the neutral one only', () => {
  expect(greetingFor({}, 'en', 'Dear members')).toBe('Dear members');
  expect(greetingFor({ name: 'Mr Lee' }, 'en', 'Dear members')).toBe('Dear Mr Lee');
});

test.each([
  ['de', 'Frau Dr. Anna Maria Schmidt', 'Schmidt'],
  ['de', 'Bettina von Arnim', 'von Arnim'],
  ['es', 'José Luis García López', 'García López'],
  ['es', 'Ana Ruiz', 'Ruiz'],
  ['en', '', ''],
])('in %s, the form offers for “%s” the surname “%s”', (language, contact, surname) => {
  expect(likelySurname(contact, language)).toBe(surname);
});
