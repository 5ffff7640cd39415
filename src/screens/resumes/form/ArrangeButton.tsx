import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { useAction } from '../../../hooks/useAction';
import type { Navigation } from '../../../navigation/types';
import { space } from '../../../theme';

type Props = { id: string; hiddenCount: number; disabled: boolean };

/** Stands under a description, and tells of the bullets that the text above does not show. */
export const ArrangeButton = memo(function Arrange({ id, hiddenCount, disabled }: Props) {
  const { t } = useTranslation();
  const run = useAction();
  const navigation = useNavigation<Navigation>();
  return (
    <Button
      kind="tinted"
      icon={hiddenCount > 0 ? 'eye-off-outline' : 'swap-vertical'}
      label={
        hiddenCount > 0 ? t('bullets.arrangeHidden', { number: hiddenCount }) : t('bullets.arrange')
      }
      disabled={disabled}
      onPress={() => run(() => navigation.navigate('BulletsForm', { id }))}
      style={styles.button}
    />
  );
});

const styles = StyleSheet.create({ button: { width: '100%', marginTop: -space.sm } });
