import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space, useColors } from '../../theme';
import { Text } from '../layout/Text';

export type FieldProps = {
  label: string;
  hint?: string;
  error?: string;
  /** A small control at the end of the label's line. */
  accessory?: ReactNode;
};

/** A label above a control, and its error or hint beneath. */
export function Field({
  label,
  hint,
  error,
  accessory,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {accessory}
      </View>
      {children}
      {error ? (
        <Text role="alert" variant="meta" tone="error">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="meta" tone="quiet">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** The box that every kind of input sits in. */
export function useFieldBox({ focused, error }: { focused?: boolean; error?: string }) {
  const colors = useColors();
  const borderColor = error ? colors.error : focused ? colors.brandText : colors.hairline;
  return [styles.box, focused && styles.focused, { borderColor, backgroundColor: colors.card }];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
  box: {
    minHeight: size.field,
    borderRadius: radius.card,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
  focused: { borderWidth: 1.5 },
});
