import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createThemedStyles, radius, spacing, useTheme } from '../../theme';
import AppText from '../AppText';

const FRAME_SIZE = 232;
const CORNERS_PATH =
  'M3 60V27A24 24 0 0 1 27 3H60M172 3H205A24 24 0 0 1 229 27V60M229 172V205A24 24 0 0 1 205 229H172M60 229H27A24 24 0 0 1 3 205V172';

/** The corners that show where to hold a label. They shrink to leave room for a tall panel. */
export default function ScanFrame({ hint }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.area}>
      <View aria-hidden style={styles.frame}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${FRAME_SIZE} ${FRAME_SIZE}`}
        >
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors.cameraFrame}
            strokeWidth={5}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={styles.hint}>
        <AppText variant="smallStrong" color="onHeader" isCentered>
          {hint}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: {
    flex: 1,
    minHeight: 140,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  frame: { flex: 1, width: FRAME_SIZE, maxHeight: FRAME_SIZE },
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.xl,
    backgroundColor: colors.backdrop,
  },
}));
