import { useTranslation } from 'react-i18next';
import { Chip } from '../../../../components/controls/Chip';
import { ChipRow } from '../../../../components/controls/ChipGroup';
import { namesOf, recipientSlots, type Addressed } from '../../../../domain/letters/earlierAnswers';
import { searchWords } from '../../../../domain/records/searchText';
import { fold, truncate } from '../../../../domain/text';
import { useEarlierRecipients } from '../../../../redux/queries/letters';
import type { Answers } from './useAnswers';

const SHOWN = 8;
const LABEL_LENGTH = 32;

/** The addressees of other letters, narrowed by what has been typed. A press fills in all that is known of one. */
export function RecipientChips({ answers }: { answers: Answers }) {
  const { t } = useTranslation();
  const { fields, language, values, answer } = answers;
  const slots = recipientSlots(fields, language);
  const { data = [] } = useEarlierRecipients(undefined, { skip: slots.length === 0 });
  const known = data.filter(recipient => slots.some(({ meaning }) => recipient[meaning]));
  const isChosen = (recipient: Addressed) =>
    slots.every(({ key, meaning }) => (values.get(key) ?? '') === (recipient[meaning] ?? ''));
  const typed = Object.fromEntries(
    slots.map(({ key, meaning }) => [meaning, values.get(key) ?? '']),
  );
  const words = known.some(isChosen) ? [] : searchWords(namesOf(typed).join(' '));
  const matches = known
    .filter(recipient => {
      const text = fold(namesOf(recipient).join(' '));
      return words.every(word => text.includes(word));
    })
    .slice(0, SHOWN);
  if (known.length === 0) return null;

  // The row keeps its height while typing narrows it, so the fields below stay where they are.
  return (
    <ChipRow scroll label={t('fill.earlierRecipients')}>
      {(matches.length > 0 ? matches : known.slice(0, SHOWN)).map((recipient, index, shown) => {
        const [first, second] = namesOf(recipient);
        const isAlike = shown.some(other => other !== recipient && namesOf(other)[0] === first);
        const name = (isAlike && second ? [first, second] : [first]).map(line =>
          truncate(line ?? '', LABEL_LENGTH),
        );
        return (
          <Chip
            key={index}
            icon="time-outline"
            label={name.join(', ')}
            selected={isChosen(recipient)}
            onPress={() =>
              slots.forEach(({ key, meaning }) => answer(key, recipient[meaning] ?? ''))
            }
          />
        );
      })}
    </ChipRow>
  );
}
