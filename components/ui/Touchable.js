import { Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, PRESSED_SCALE } from '../../design/metrics';

/** The base of every control: a role, a minimum size, and pressed and disabled states. */
export function Touchable({ role = 'button', isDisabled = false, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  base: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.8, transform: [{ scale: PRESSED_SCALE }] },
  disabled: { opacity: 0.4 },
});
