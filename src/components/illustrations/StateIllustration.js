import { View } from 'react-native';
import Svg, { Circle, Ellipse } from 'react-native-svg';
import Icon from '../Icon';
import { createThemedStyles, radius, useTheme } from '../../theme';
import Parcel from './Parcel';

/** A carton on a disc, with an optional badge `icon` that names the subject. */
export default function StateIllustration({ icon, size }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const badgeSize = size * 0.36;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 160 160">
        <Circle cx={80} cy={80} r={80} fill={colors.tint} />
        <Ellipse cx={80} cy={128} rx={52} ry={9} fill={colors.shadow} />
        <Parcel x={35} y={29} scale={0.9} />
      </Svg>
      {icon && (
        <View style={[styles.badge, { width: badgeSize, height: badgeSize }]}>
          <Icon icon={icon} size={badgeSize * 0.46} color="onPrimary" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    end: -4,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
