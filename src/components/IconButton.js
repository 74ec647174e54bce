import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../theme';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

export default function IconButton({
  icon,
  label,
  color = 'text',
  size = 22,
  hasTile = false,
  children,
  ...touchableProps
}) {
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      {hasTile ? (
        <IconTile icon={icon} />
      ) : (
        <Icon icon={icon} size={size} color={color} />
      )}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
