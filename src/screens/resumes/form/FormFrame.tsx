import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { FormScreen } from '../../../components/Screen';
import { space } from '../../../theme';
import { ShowPagesButton } from '../editor/ShowPagesButton';

type Props = {
  title: string;
  actions?: ReactNode;
  onAddAnother?: () => void;
  children: ReactNode;
};

/** The one frame of the résumé's forms. Everything is saved as it is typed; Done only goes back. */
export function FormFrame({ title, actions, onAddAnother, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FormScreen
      title={title}
      actions={
        <>
          <ShowPagesButton />
          {actions}
        </>
      }
      footer={
        <View style={styles.buttons}>
          {onAddAnother && (
            <Button
              kind="tinted"
              label={t('resume.addAnother')}
              onPress={onAddAnother}
              style={styles.button}
            />
          )}
          <Button
            label={t('common.done')}
            onPress={() => navigation.goBack()}
            style={styles.button}
          />
        </View>
      }
    >
      {children}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
