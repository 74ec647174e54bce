import { StyleSheet } from 'react-native';
import { getAmountsDue, getCollectBlocker } from '../../../domain/money';
import { useFormatters, useTranslation } from '../../../i18n';
import Row from '../../layout/Row';
import PaperQrCode from '../paper/PaperQrCode';
import PaperRoute from '../paper/PaperRoute';
import PaperRow from '../paper/PaperRow';
import PaperSection from '../paper/PaperSection';
import PaperText from '../paper/PaperText';
import { convertDotsToDp } from '../paper/dots';

function AmountDue({ shipment }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const amount = getAmountsDue(shipment).receiver;
  if (amount === 0 || getCollectBlocker(shipment)) {
    return (
      <PaperText variant="title" isCentered>
        {t('printing.paper.nothingDue')}
      </PaperText>
    );
  }
  return (
    <>
      <PaperRow
        variant="title"
        label={t('printing.paper.totalDue')}
        value={formatMoney(amount)}
      />
      {shipment.pieces > 1 && (
        <PaperText variant="small">
          {t('printing.label.collectOnce', { pieces: shipment.pieces })}
        </PaperText>
      )}
    </>
  );
}

function Label({ shipment, pieceNumber }) {
  const { t } = useTranslation();
  const { formatCode, formatPhone, formatWeight } = useFormatters();
  return (
    <>
      <Row isSpread style={styles.header}>
        <PaperText variant="strong">{t('common.appName')}</PaperText>
        <PaperRoute record={shipment} />
      </Row>
      <PaperSection>
        <PaperQrCode value={shipment.code} />
        <PaperText variant="code" isCentered>
          {formatCode(shipment.code)}
        </PaperText>
      </PaperSection>
      <PaperSection>
        <PaperText variant="heading">{shipment.receiverName}</PaperText>
        <PaperRow
          variant="title"
          label={shipment.receiverCity}
          value={formatPhone(shipment.receiverPhone)}
        />
      </PaperSection>
      <PaperSection>
        <PaperRow
          variant="title"
          label={t('printing.label.piece', {
            pieceNumber,
            pieces: shipment.pieces,
          })}
          value={formatWeight(shipment.weightKg)}
        />
      </PaperSection>
      <PaperSection>
        <AmountDue shipment={shipment} />
      </PaperSection>
    </>
  );
}

/** Returns one page for each piece of `shipment`. */
export function buildLabelPages(shipment) {
  return Array.from({ length: shipment.pieces }, (_, index) => (
    <Label shipment={shipment} pieceNumber={index + 1} />
  ));
}

const styles = StyleSheet.create({
  header: { paddingBottom: convertDotsToDp(8) },
});
