import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/controls/Chip';
import { Field } from '../../components/controls/Field';
import { IconButton } from '../../components/controls/IconButton';
import { useStoredImage } from '../../redux/queries/images';
import { radius, space, useColors } from '../../theme';

type Props = {
  label: string;
  value: string | undefined;
  onChoose: () => void;
  /** Offers drawing too. */
  onDraw?: () => void;
  onRemove: () => void;
};

/** A logo or signature, shown on white as it will print. */
export function ArtworkField({ label, value, onChoose, onDraw, onRemove }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const uri = useStoredImage(value);
  return (
    <Field label={label}>
      <View style={styles.row}>
        {uri ? (
          <View
            style={[styles.paper, { backgroundColor: colors.paper, borderColor: colors.hairline }]}
          >
            <Image
              accessibilityLabel={label}
              source={{ uri }}
              resizeMode="contain"
              style={styles.image}
            />
          </View>
        ) : null}
        {onDraw && (
          <Chip
            icon="create-outline"
            label={t('signature.draw')}
            name={t('signature.title')}
            onPress={onDraw}
          />
        )}
        <Chip
          icon="image-outline"
          label={t('page.chooseImage')}
          name={t('page.chooseFor', { name: label })}
          onPress={onChoose}
        />
        {value ? (
          <IconButton
            icon="trash-outline"
            color={colors.error}
            label={t('page.removeImage', { name: label })}
            onPress={onRemove}
          />
        ) : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  paper: { padding: space.xs, borderWidth: 1, borderRadius: radius.button },
  image: { width: 96, height: 44 },
});
