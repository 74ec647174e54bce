import {
  ActivityIndicator,
  Image,
  ScrollView,
  View,
  useWindowDimensions,
} from 'react-native';
import { useTranslation } from '../../i18n';
import { createThemedStyles, radius, spacing, useTheme } from '../../theme';

const COMPACT_HEIGHT = 240;
const WINDOW_HEIGHT_RATIO = 0.55;

/**
 * Shows a `raster` of `usePageCapture` as a strip of paper. The height is fixed, so that the
 * sheet's controls do not move when a page arrives.
 */
export default function PagePreview({ raster, isCompact = false }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const height = isCompact
    ? COMPACT_HEIGHT
    : windowHeight * WINDOW_HEIGHT_RATIO;
  return (
    <View style={[styles.tray, { height }]}>
      {raster ? (
        <ScrollView nestedScrollEnabled contentContainerStyle={styles.content}>
          <View style={[styles.paper, isCompact && styles.compactPaper]}>
            <Image
              accessible
              alt={t('printing.preview')}
              source={{ uri: `data:image/png;base64,${raster.imageBase64}` }}
              fadeDuration={0}
              style={[
                styles.image,
                { aspectRatio: raster.width / raster.height },
              ]}
            />
          </View>
        </ScrollView>
      ) : (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('common.loading')}
          color={colors.primary}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tray: {
    borderRadius: radius.lg,
    backgroundColor: colors.tint,
    overflow: 'hidden',
  },
  content: { alignItems: 'center', padding: spacing.lg },
  paper: {
    width: 240,
    padding: spacing.sm,
    backgroundColor: colors.paper,
    boxShadow: `0 2px 8px ${colors.shadowStrong}`,
  },
  compactPaper: { width: 140 },
  image: { width: '100%' },
  spinner: { flex: 1 },
}));
