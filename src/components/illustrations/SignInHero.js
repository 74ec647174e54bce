import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme';
import Parcel from './Parcel';

/** Mountains, a road and a stack of cartons above a curved edge. It fills its parent's width. */
export default function SignInHero() {
  const { colors } = useTheme();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 220"
      preserveAspectRatio="xMidYMax slice"
    >
      <Path
        d="M0 112 58 52 100 88 166 14 232 84 274 42 390 128V220H0Z"
        fill={colors.mountain}
      />
      <Path
        d="M166 14 187 36 175 33 166 44 157 33 146 37ZM274 42 293 56 281 55 274 63 268 54 261 55Z"
        fill={colors.road}
      />
      <Path d="M0 154Q190 118 390 134V220H0Z" fill={colors.road} />
      <Parcel x={196} y={98} scale={0.7} />
      <Parcel x={269} y={110} scale={0.52} />
      <Parcel x={226} y={64} scale={0.48} />
      <Path d="M-1 200Q200 246 391 146V222H-1Z" fill={colors.card} />
    </Svg>
  );
}
