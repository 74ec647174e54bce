import { ActivityIndicator, Image, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { createThemedStyles, radius, spacing, useTheme } from '../../theme';

/** Shows a `raster` of `usePageCapture` as a strip of paper. `isCompact` shows only its top. */
export default function PagePreview({ raster, isCompact = false }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.tray, isCompact && styles.compactTray]}>
      {raster ? (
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
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.primary}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tray: {
    minHeight: 240,
    alignItems: 'center',
    padding: spacing.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.tint,
    overflow: 'hidden',
  },
  compactTray: { height: 240 },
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
