import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme';

export default function Logo({ size = 32 }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 32 32">
      <Path d="M16 1 29.5 8 16 15 2.5 8Z" fill={colors.logoTop} />
      <Path d="M2 10 15 16.8V31L2 24.2Z" fill={colors.onHeader} />
      <Path d="M30 10 17 16.8V31L30 24.2Z" fill={colors.logoSide} />
    </Svg>
  );
}
