import {
  getAmountsDue,
  getCollectBlocker,
  getRefundDue,
} from '../../../domain/money';
import { useFormatters, useTranslation } from '../../../i18n';
import { usePreferencesStore } from '../../../store/preferencesStore';
import { getTrackingUrl } from '../../../store/sessionStore';
import PaperFooter from '../paper/PaperFooter';
import PaperHeader from '../paper/PaperHeader';
import PaperQrCode from '../paper/PaperQrCode';
import PaperRoute from '../paper/PaperRoute';
import PaperRow from '../paper/PaperRow';
import PaperSection from '../paper/PaperSection';
import PaperText from '../paper/PaperText';

/** `side` is 'sender' or 'receiver'. */
function Party({ shipment, side }) {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  return (
    <PaperSection isMinor={side === 'receiver'}>
      <PaperText variant="small">{t(`printing.receipt.${side}`)}</PaperText>
      <PaperText variant="title">{shipment[`${side}Name`]}</PaperText>
      <PaperRow
        label={shipment[`${side}City`]}
        value={formatPhone(shipment[`${side}Phone`])}
      />
    </PaperSection>
  );
}

function Charges({ shipment }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { itemValue, shippingCharge } = shipment;
  const { paid } = getAmountsDue(shipment);
  return (
    <PaperSection>
      {Object.entries({ itemValue, shippingCharge, paid }).map(
        ([name, amount]) => (
          <PaperRow
            key={name}
            label={t(`printing.receipt.${name}`)}
            value={formatMoney(amount)}
          />
        ),
      )}
    </PaperSection>
  );
}

/** Nothing is due on a Cancelled or Returned shipment, but a refund may be. */
function Balance({ shipment }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const due = getAmountsDue(shipment);
  if (getCollectBlocker(shipment)) {
    return (
      <PaperRow
        variant="title"
        label={t('shipments.refundDue')}
        value={formatMoney(getRefundDue(shipment))}
      />
    );
  }
  return (
    <>
      <PaperRow
        variant="title"
        label={t('printing.paper.totalDue')}
        value={formatMoney(due.total)}
      />
      {['sender', 'receiver']
        .filter(side => due[side] > 0)
        .map(side => (
          <PaperRow
            key={side}
            variant="small"
            label={t(`printing.receipt.dueFrom.${side}`)}
            value={formatMoney(due[side])}
          />
        ))}
    </>
  );
}

export default function Receipt({ shipment }) {
  const { t } = useTranslation();
  const { formatCode, formatFullDateTime, formatWeight } = useFormatters();
  const language = usePreferencesStore(state => state.language);
  return (
    <>
      <PaperHeader title={t('printing.documents.receipt')}>
        <PaperText variant="code" isCentered>
          {formatCode(shipment.code)}
        </PaperText>
        <PaperRoute record={shipment} />
      </PaperHeader>
      <Party shipment={shipment} side="sender" />
      <Party shipment={shipment} side="receiver" />
      <PaperSection>
        <PaperText variant="strong">{shipment.description}</PaperText>
        <PaperRow
          label={t('common.pieces', { count: shipment.pieces })}
          value={formatWeight(shipment.weightKg)}
        />
        <PaperRow
          variant="small"
          label={t('printing.receipt.bookedAt')}
          value={formatFullDateTime(shipment.createdAt)}
        />
        <PaperRow
          variant="small"
          label={t('common.status')}
          value={t(`status.${shipment.status}`)}
        />
      </PaperSection>
      <Charges shipment={shipment} />
      <PaperSection isMinor>
        <Balance shipment={shipment} />
      </PaperSection>
      <PaperSection>
        <PaperQrCode value={getTrackingUrl(shipment, language)} />
        <PaperText variant="small" isCentered>
          {t('printing.receipt.scanToTrack')}
        </PaperText>
      </PaperSection>
      <PaperFooter />
    </>
  );
}
