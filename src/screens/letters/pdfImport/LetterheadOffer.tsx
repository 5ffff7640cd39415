import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Row, RowGroup } from '../../../components/controls/Row';
import { Text } from '../../../components/layout/Text';
import { Sheet } from '../../../components/overlays/Sheet';
import { withFooterKept } from '../../../importers/letter/leftOut';
import { useStoredImage } from '../../../redux/queries/images';
import { radius, space, useColors } from '../../../theme';
import type { ReviewProps } from './review';

/** Shows the logo and the footer that an import found, each ticked, until the user has answered. */
export function LetterheadOffer({ template, onChange }: ReviewProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { logo, footer, ...review } = template.importReview ?? {};
  // Until it is kept, the picture is only on the device that read the file.
  const uri = useStoredImage(logo);
  const [open, setOpen] = useState(false);
  const [keepsLogo, setKeepsLogo] = useState(true);
  const [keepsFooter, setKeepsFooter] = useState(true);
  if (!uri && !footer) return null;

  function answer() {
    setOpen(false);
    onChange({
      importReview: review,
      ...(uri && keepsLogo && { logoUri: logo }),
      ...(footer && keepsFooter && withFooterKept(template.body, review, footer)),
    });
  }

  const title = !footer
    ? t('pdfImport.keepLogo')
    : uri
      ? t('pdfImport.keepBoth')
      : t('pdfImport.keepFooter');
  return (
    <>
      <Button kind="tinted" icon="image-outline" label={title} onPress={() => setOpen(true)} />
      {open && (
        <Sheet
          visible
          title={title}
          onClose={() => setOpen(false)}
          footer={<Button label={t('common.done')} onPress={answer} />}
        >
          <Text tone="quiet">{t('pdfImport.keepHint')}</Text>
          <RowGroup>
            {uri && (
              <Row
                label={t('page.logoUri')}
                shown={
                  <View style={[styles.paper, { backgroundColor: colors.paper }]}>
                    <Image source={{ uri }} resizeMode="contain" style={styles.logo} />
                  </View>
                }
                detail={t('page.logoUri')}
                checked={keepsLogo}
                onPress={() => setKeepsLogo(!keepsLogo)}
              />
            )}
            {footer && (
              <Row
                label={t('pdfImport.reason.foot')}
                detail={footer.columns.join('\n\n')}
                checked={keepsFooter}
                onPress={() => setKeepsFooter(!keepsFooter)}
              />
            )}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  paper: { alignSelf: 'flex-start', padding: space.xs, borderRadius: radius.button },
  logo: { width: 120, height: 56 },
});
