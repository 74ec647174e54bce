import { G, Path } from 'react-native-svg';
import { useTheme } from '../../theme';

/** A taped carton, 100 units wide and 110 high before `scale`, for use inside an `Svg`. */
export default function Parcel({ x, y, scale }) {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path d="M50 0 100 25 50 50 0 25Z" fill={colors.parcelTop} />
      <Path d="M0 25 50 50V110L0 85Z" fill={colors.parcelFront} />
      <Path d="M100 25 50 50V110L100 85Z" fill={colors.parcelSide} />
      <Path
        d="M19 15.5 31 9.5 81 34.5V53L69 59V40.5Z"
        fill={colors.parcelTape}
      />
    </G>
  );
}
