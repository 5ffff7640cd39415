import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/controls/Chip';
import { ChipRow } from '../../../components/controls/ChipGroup';
import { Notice } from '../../../components/feedback/Notice';
import { noteClash } from '../../../db/repositories/numbers';
import { useAction } from '../../../hooks/useAction';
import type { Navigation } from '../../../navigation/types';
import { useNumberClashes } from '../../../redux/queries/letters';
import { shownName } from '../names';

/** Tells of a running number that was taken twice, one at a time. With `letterId`, only of that letter's. */
export function NumberNotice({ letterId }: { letterId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const run = useAction();
  const clash = useNumberClashes().data?.find(
    ({ letters }) => !letterId || letters.some(({ id }) => id === letterId),
  );
  if (!clash) return null;
  const message = t('numbers.clash', { numbers: clash.numbers });
  return (
    <Notice kind="warning" message={message}>
      <ChipRow label={message}>
        {clash.letters
          .filter(({ id }) => !letterId || id === letterId)
          .map(({ id, title }) => (
            <Chip
              key={id}
              icon="create-outline"
              label={t('numbers.change', { name: shownName(title) })}
              onPress={() => navigation.navigate('LetterFill', { id })}
            />
          ))}
        <Chip
          label={t('numbers.leave')}
          onPress={() => run(database => database.write(change => noteClash(change, clash.id)))}
        />
      </ChipRow>
    </Notice>
  );
}
