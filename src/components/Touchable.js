import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: a role, a pressed state and a disabled state. */
export default function Touchable({
  role = 'button',
  isDisabled = false,
  onPress,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPress={() => onPress()}
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
