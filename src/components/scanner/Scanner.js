import { useIsFocused } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n';
import { createThemedStyles, radius, spacing } from '../../theme';
import Header from '../layout/Header';
import HeaderButton from '../layout/HeaderButton';
import CameraUnavailable from './CameraUnavailable';
import CodeReader from './CodeReader';
import { requestCode } from './CodeSheet';
import ScanFrame from './ScanFrame';
import useCameraPermission from './useCameraPermission';

function CameraActions({ isTorchOn, onTorchChange, onEnterCode }) {
  const { t } = useTranslation();
  return (
    <>
      <HeaderButton
        icon={Keyboard}
        label={t('scan.enterCode')}
        onPress={onEnterCode}
      />
      <HeaderButton
        icon={isTorchOn ? FlashlightOff : Flashlight}
        label={t(isTorchOn ? 'scan.turnTorchOff' : 'scan.turnTorchOn')}
        onPress={() => onTorchChange(!isTorchOn)}
      />
    </>
  );
}

/**
 * A whole screen that passes each scanned or typed code to `onCode`. `children` render in a padded
 * panel at the bottom. While `isPaused`, the camera stays on and its reads are ignored.
 */
export default function Scanner({
  title,
  subtitle,
  hint,
  isPaused = false,
  onCode,
  children,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { status, requestPermission } = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isRefused = status === 'denied' || status === 'blocked';

  async function enterCode() {
    const code = await requestCode();
    if (code) {
      onCode(code);
    }
  }

  return (
    <View style={[styles.screen, !isRefused && styles.cameraScreen]}>
      {status === 'granted' && isFocused && (
        <CodeReader isTorchOn={isTorchOn} isPaused={isPaused} onCode={onCode} />
      )}
      <Header
        title={title}
        subtitle={subtitle}
        hasCloseIcon
        style={!isRefused && styles.cameraHeader}
        actions={
          status === 'granted' && (
            <CameraActions
              isTorchOn={isTorchOn}
              onTorchChange={setIsTorchOn}
              onEnterCode={enterCode}
            />
          )
        }
      />
      {isRefused ? (
        <CameraUnavailable
          isBlocked={status === 'blocked'}
          isCompact={Boolean(children)}
          onRequestPermission={requestPermission}
          onEnterCode={enterCode}
        />
      ) : (
        <ScanFrame hint={hint ?? t('scan.hint')} />
      )}
      {children ? (
        <View
          style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}
        >
          {children}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  cameraScreen: { backgroundColor: colors.camera },
  cameraHeader: { backgroundColor: colors.backdrop },
  panel: {
    maxHeight: '60%',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderTopStartRadius: radius.xl,
    borderTopEndRadius: radius.xl,
    backgroundColor: colors.card,
    boxShadow: `0 -2px 10px ${colors.shadow}`,
  },
}));
