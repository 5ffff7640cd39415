import { useEffect, useRef, type ReactNode } from 'react';
import {
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useColors } from '../../theme';
import { AboveKeyboard } from '../layout/keyboard';
import { ToastHost } from '../feedback/ToastHost';

export type OverlayProps = {
  visible: boolean;
  onClose: () => void;
  /** Called once the overlay has gone. Open a picker or another overlay from here: iOS presents one at a time. */
  onGone?: () => void;
  title: string;
  children?: ReactNode;
};

export function Overlay({
  visible,
  onClose,
  onGone,
  title,
  style,
  children,
}: OverlayProps & { style: StyleProp<ViewStyle> }) {
  const colors = useColors();
  const still = useReducedMotion() || Platform.OS === 'web';
  const wasVisible = useRef(false);
  useEffect(() => {
    const closed = wasVisible.current && !visible;
    wasVisible.current = visible;
    if (closed && Platform.OS !== 'ios') onGone?.();
  }, [visible, onGone]);
  return (
    <Modal
      aria-label={title}
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      animationType={still ? 'none' : 'fade'}
      onRequestClose={onClose}
      onDismiss={Platform.OS === 'ios' ? onGone : undefined}
    >
      <AboveKeyboard style={[styles.fill, { backgroundColor: colors.backdrop }, style]}>
        {children}
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={styles.backdrop}
        />
      </AboveKeyboard>
      <ToastHost overlay />
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, alignItems: 'center' },
  backdrop: { ...StyleSheet.absoluteFillObject, zIndex: -1 },
});
