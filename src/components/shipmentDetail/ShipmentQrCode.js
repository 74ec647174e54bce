import { memo } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useTranslation } from '../../i18n';
import { createThemedStyles, radius, spacing, useTheme } from '../../theme';
import Deferred from '../layout/Deferred';

const SIZE = 105;
// Four modules of the 21 that a shipment code needs.
const QUIET_ZONE = 20;

function ShipmentQrCode({ code }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  // Encoding scores eight mask patterns, so it runs after the screen's first frame.
  return (
    <View style={styles.frame}>
      <Deferred>
        <View accessible role="img" aria-label={t('shipmentDetail.qrCode')}>
          <QRCode
            value={code}
            size={SIZE}
            quietZone={QUIET_ZONE}
            color={colors.ink}
            backgroundColor={colors.paper}
          />
        </View>
      </Deferred>
    </View>
  );
}

export default memo(ShipmentQrCode);

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: SIZE,
    height: SIZE,
    marginTop: -spacing.xs,
    marginEnd: -spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.paper,
  },
}));
