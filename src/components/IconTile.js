import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../theme';
import Icon from './Icon';

function IconTile({ icon, tone = 'neutral', size = 40 }) {
  const { tones } = useTheme();
  const tileStyle = {
    width: size,
    height: size,
    backgroundColor: tones[tone].fill,
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon icon={icon} tone={tone} size={Math.round(size * 0.48)} />
    </View>
  );
}

export default memo(IconTile);

const styles = StyleSheet.create({
  tile: {
    borderRadius: radius.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
