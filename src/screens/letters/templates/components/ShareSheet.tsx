import { xor } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/controls/Button';
import { Row, RowGroup } from '../../../../components/controls/Row';
import { Sheet } from '../../../../components/overlays/Sheet';
import { Text } from '../../../../components/layout/Text';
import type { PrivatePart } from '../../../../domain/letters/templateFile';

const LABELS = { signatureUri: 'templates.withSignature', footer: 'templates.withFooter' } as const;

type Props = {
  parts: PrivatePart[];
  onShare: (ticked: PrivatePart[]) => void;
  onClose: () => void;
};

/** Asks whether a template's signature and footer go into its file. */
export function ShareSheet({ parts, onShare, onClose }: Props) {
  const { t } = useTranslation();
  const [ticked, setTicked] = useState<PrivatePart[]>([]);
  const [accepted, setAccepted] = useState(false);
  return (
    <Sheet
      title={t('templates.share')}
      visible={!accepted}
      onClose={onClose}
      onGone={() => {
        onClose();
        onShare(ticked);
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
        {parts.map(part => (
          <Row
            key={part}
            label={t(LABELS[part])}
            checked={ticked.includes(part)}
            onPress={() => setTicked(xor(ticked, [part]))}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
