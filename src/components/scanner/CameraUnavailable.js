import CameraOff from 'lucide-react-native/icons/camera-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesProvider';
import Button from '../Button';
import EmptyState from '../feedback/EmptyState';
import ScrollContent from '../layout/ScrollContent';

/** Explains a refused camera permission. Only the system settings can grant a blocked one. */
export default function CameraUnavailable({
  isBlocked,
  isCompact,
  onRequestPermission,
  onEnterCode,
}) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  return (
    <ScrollContent style={styles.content}>
      <EmptyState
        icon={CameraOff}
        title={t('scan.cameraOff')}
        message={t(isBlocked ? 'scan.cameraBlocked' : 'scan.cameraDenied')}
        action={{
          label: t('scan.enterCode'),
          icon: Keyboard,
          onPress: onEnterCode,
        }}
        isCompact={isCompact}
      />
      <Button
        variant="text"
        label={t(isBlocked ? 'common.openSettings' : 'scan.allowCamera')}
        onPress={isBlocked ? permissions.openSettings : onRequestPermission}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
});
