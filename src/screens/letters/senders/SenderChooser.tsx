import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup, type RowProps } from '../../../components/controls/Row';
import { showMenu } from '../../../components/overlays/prompts';
import type { Navigation } from '../../../navigation/types';
import { senderName } from './senderName';
import type { SenderChoice } from './useSenderChoice';

type Props = {
  choice: SenderChoice;
  /** Offers to type the details of someone new. */
  canType?: boolean;
};

/** Shows whom a letter is written as, and offers the other senders and the résumés. */
export function SenderChooser({ choice, canType }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { senders, resumes, sender, resume, pick } = choice;

  function open() {
    const someoneElse: RowProps = {
      icon: 'person-add-outline',
      label: t('senders.someoneElse'),
      onPress: () => pick({}),
    };
    showMenu(t('senders.sender'), [
      ...senders.map(other => ({
        label: senderName(other),
        detail: other.name.trim() ? other.fullName : undefined,
        selected: other.id === sender?.id,
        onPress: () => pick({ senderId: other.id }),
      })),
      ...resumes.map(other => ({
        label: other.title,
        detail: t('fill.fromResume'),
        selected: other.id === resume?.id,
        onPress: () => pick({ resumeId: other.id }),
      })),
      ...(canType && (sender || resume) ? [someoneElse] : []),
      {
        icon: 'create-outline',
        label: t('senders.manage'),
        onPress: () => navigation.navigate('SenderList'),
      },
    ]);
  }

  return (
    <RowGroup>
      <Row
        icon="person-outline"
        label={t('senders.sender')}
        detail={sender ? senderName(sender) : (resume?.title ?? t('senders.none'))}
        chevron
        onPress={open}
      />
    </RowGroup>
  );
}
