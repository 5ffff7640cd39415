import { starterBody } from '../../documents/starters/starterBody';
import { pageOf } from '../records/letter';
import { listFields } from './fields';
import { newDetails, withoutSender, withSender } from './senders';

const signed = starterBody(
  '{{sender_phone}} {{sender_bank}}\n\n@signature {{sender_name}}',
  {},
  'en',
);
const me = { id: 'me', fullName: 'Ada', phone: '1', logoUri: 'me.png', signatureUri: 'ada.png' };

test('a sender lends the images that a page lacks, and takes them along when it goes', () => {
  const page = withSender({ logoUri: 'own.png' }, signed, me);
  expect(page).toMatchObject({ logoUri: 'own.png', signatureUri: 'ada.png' });
  expect(pageOf(withoutSender(page))).toEqual({ logoUri: 'own.png' });
  expect(pageOf(withSender(withSender({}, signed, me), signed, { id: 'club' }))).toEqual({});
});

test('a text that nobody signs gets no signature', () => {
  const invoice = starterBody('{{sender_name}}\n\nPlease pay.', {}, 'en');
  expect(pageOf(withSender({}, invoice, me))).toEqual({ logoUri: 'me.png' });
});

test('a field that was emptied for one letter erases nothing from the sender', () => {
  const values = new Map(
    Object.entries({ sender_name: 'Ada ', sender_phone: '', sender_bank: 'DE02' }),
  );
  expect(newDetails(listFields(signed), values, 'en', me)).toEqual({ bank: 'DE02' });
});
