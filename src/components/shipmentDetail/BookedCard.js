import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Printer from 'lucide-react-native/icons/printer';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { getAmountsDue } from '../../domain/money';
import { useTranslation } from '../../i18n';
import { createThemedStyles, radius, spacing } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import FadeIn from '../feedback/FadeIn';
import DividedRows from '../layout/DividedRows';
import Row from '../layout/Row';
import { openCollectSheet } from '../payments/CollectSheet';
import { printLabels, printReceipt } from '../printing/print';

/** Confirms a booking and offers what usually follows it. */
export default function BookedCard({ shipment }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const senderDue = getAmountsDue(shipment).sender;
  return (
    <FadeIn>
      <Card padding="none">
        <Row style={styles.heading}>
          <Icon icon={CircleCheck} tone="success" />
          <AppText
            variant="strong"
            tone="success"
            role="alert"
            style={styles.title}
          >
            {t('shipmentDetail.booked')}
          </AppText>
          <IconButton
            icon={X}
            size={18}
            color="success"
            label={t('common.dismiss')}
            onPress={() => navigation.setParams({ isNew: false })}
          />
        </Row>
        <View style={styles.actions}>
          <DividedRows>
            <ListRow
              icon={Printer}
              title={t('shipmentDetail.actions.printLabel')}
              onPress={() => printLabels([shipment.id])}
            />
            {senderDue > 0 && (
              <ListRow
                icon={Banknote}
                title={t('shipmentDetail.collectShipping', {
                  amount: senderDue,
                })}
                onPress={() =>
                  openCollectSheet(shipment.id, { side: 'sender' })
                }
              />
            )}
            <ListRow
              icon={ReceiptText}
              title={t('shipmentDetail.actions.printReceipt')}
              onPress={() => printReceipt(shipment.id)}
            />
            <ListRow
              icon={PackagePlus}
              title={t('shipmentDetail.actions.newFromSender')}
              onPress={() =>
                navigation.replace('ShipmentForm', {
                  senderShipmentId: shipment.id,
                })
              }
            />
          </DividedRows>
        </View>
      </Card>
    </FadeIn>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  heading: {
    paddingStart: spacing.lg,
    borderTopStartRadius: radius.lg - 1,
    borderTopEndRadius: radius.lg - 1,
    backgroundColor: tones.success.fill,
  },
  title: { flex: 1 },
  actions: { paddingHorizontal: spacing.lg },
}));
