import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState } from 'react';
import { Platform, View } from 'react-native';

import { buildSmsUrl, buildWhatsAppUrl } from '../../domain/contactUrls';
import {
  LANGUAGE_OPTIONS,
  LANGUAGES,
  useFormatters,
  useTranslation,
} from '../../i18n';
import { buildArrivalMessage } from '../../i18n/arrivalMessage';
import { showSheet } from '../../store/overlayStore';
import { getTrackingUrl } from '../../store/sessionStore';
import { createThemedStyles, radius, spacing } from '../../theme';
import AppText from '../AppText';
import SegmentedControl from '../forms/SegmentedControl';
import Sheet from '../sheets/Sheet';
import useOpenLink from '../useOpenLink';

function ArrivalMessageSheet({ shipment, branch, onClose }) {
  const styles = useStyles();
  const { t, i18n } = useTranslation();
  const { formatPhone, joinParts } = useFormatters();
  const openLink = useOpenLink();
  const [language, setLanguage] = useState(i18n.language);
  const { receiverName, receiverPhone } = shipment;
  const text = buildArrivalMessage({
    shipment,
    branch,
    trackingUrl: getTrackingUrl(shipment, language),
    language,
  });

  function openMessagingApp(url) {
    onClose();
    openLink(url);
  }

  return (
    <Sheet
      title={t('pickup.tellReceiver')}
      subtitle={joinParts(receiverName, formatPhone(receiverPhone))}
      secondaryAction={{
        label: t('pickup.whatsApp'),
        icon: MessageCircle,
        onPress: () => openMessagingApp(buildWhatsAppUrl(receiverPhone, text)),
      }}
      primaryAction={{
        label: t('pickup.sms'),
        icon: MessageSquare,
        onPress: () =>
          openMessagingApp(
            buildSmsUrl(receiverPhone, { text, platform: Platform.OS }),
          ),
      }}
    >
      <SegmentedControl
        label={t('pickup.messageLanguage')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
      />
      <View style={styles.bubble}>
        <AppText
          variant="small"
          style={LANGUAGES[language].isRtl ? styles.rtl : styles.ltr}
        >
          {text}
        </AppText>
      </View>
    </Sheet>
  );
}

/** `branch` is the branch at which `shipment` has arrived. */
export function openArrivalMessageSheet(shipment, branch) {
  return showSheet(ArrivalMessageSheet, { shipment, branch });
}

const useStyles = createThemedStyles(({ colors, isRtl }) => ({
  bubble: {
    padding: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl', textAlign: isRtl ? 'auto' : 'right' },
}));
