import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {
  ActivityIndicator,
  Image,
  View,
  useWindowDimensions,
} from 'react-native';
import { useFormatters, useTranslation } from '../../i18n';
import { showSheet } from '../../store/overlayStore';
import { createThemedStyles, radius, spacing, useTheme } from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import Touchable from '../Touchable';
import Sheet from '../sheets/Sheet';

const PREVIEW_HEIGHT = 160;
const VIEWER_HEIGHT_RATIO = 0.7;

function ReceiptSheet({ uri, onClose }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <Sheet secondaryAction={{ label: t('common.done'), onPress: onClose }}>
      <Image
        source={{ uri }}
        alt={t('expenses.receipt')}
        resizeMode="contain"
        style={{ height: height * VIEWER_HEIGHT_RATIO }}
      />
    </Sheet>
  );
}

/** `receipt` has the shape of `useReceiptUri`. A tap shows the whole photo. */
export default function ReceiptPreview({ receipt: { uri, error, refetch } }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatError } = useFormatters();

  if (uri) {
    return (
      <Touchable
        aria-label={t('expenses.viewPhoto')}
        onPress={() => showSheet(ReceiptSheet, { uri })}
      >
        <Image source={{ uri }} resizeMode="cover" style={styles.frame} />
      </Touchable>
    );
  }
  return (
    <View style={[styles.frame, styles.placeholder]}>
      {error ? (
        <>
          <AppText variant="small" color="textSecondary" isCentered>
            {formatError(error)}
          </AppText>
          <Button
            variant="text"
            icon={RefreshCw}
            label={t('common.retry')}
            onPress={refetch}
          />
        </>
      ) : (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('common.loading')}
          color={colors.primary}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    height: PREVIEW_HEIGHT,
    borderRadius: radius.md,
    backgroundColor: colors.tint,
  },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
  },
}));
