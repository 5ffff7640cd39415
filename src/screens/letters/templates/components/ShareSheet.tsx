import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/controls/Button';
import { Row, RowGroup } from '../../../../components/controls/Row';
import { Sheet } from '../../../../components/overlays/Sheet';
import { Text } from '../../../../components/layout/Text';

type Props = { onShare: (withSignature: boolean) => void; onClose: () => void };

/** Asks whether a template's signature goes into its file. */
export function ShareSheet({ onShare, onClose }: Props) {
  const { t } = useTranslation();
  const [withSignature, setWithSignature] = useState(false);
  const [accepted, setAccepted] = useState(false);
  return (
    <Sheet
      title={t('templates.share')}
      visible={!accepted}
      onClose={onClose}
      onGone={() => {
        onClose();
        onShare(withSignature);
      }}
      footer={
        <Button
          icon="share-outline"
          label={t('templates.share')}
          onPress={() => setAccepted(true)}
        />
      }
    >
      <Text tone="quiet">{t('templates.shareHint')}</Text>
      <RowGroup>
        <Row
          label={t('templates.withSignature')}
          checked={withSignature}
          onPress={() => setWithSignature(!withSignature)}
        />
      </RowGroup>
    </Sheet>
  );
}
