import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../../../components/controls/Row';
import { SenderChooser } from '../../senders/SenderChooser';
import { senderName } from '../../senders/senderName';
import type { Answers } from './useAnswers';

type Props = { answers: Answers };

/** Where the sender's details come from. */
export function SenderRow({ answers }: Props) {
  return <SenderChooser canType choice={answers.senderChoice} />;
}

/** Offers to keep the details that no sender has yet. */
export function KeepSenderRow({ answers }: Props) {
  const { t } = useTranslation();
  const { offered, wanted, setWanted } = answers.keepSender;
  const { sender } = answers.senderChoice;
  if (!offered) return null;
  return (
    <RowGroup>
      <Row
        label={sender ? t('senders.update', { name: senderName(sender) }) : t('senders.keep')}
        detail={t('senders.keepHint')}
        checked={wanted}
        onPress={() => setWanted(!wanted)}
      />
    </RowGroup>
  );
}
