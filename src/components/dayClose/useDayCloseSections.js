import { useFormatters, useTranslation } from '../../i18n';
import { useDayClose } from '../../store/handovers';

/** Returns the figures of `day`, and their `{label, value}` rows for both the screen and the paper. */
export default function useDayCloseSections(day) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatSignedNumber } = useFormatters();
  const figures = useDayClose(day);
  const buildRow = (name, value) => ({ label: t(`dayClose.${name}`), value });
  return {
    figures,
    drawerRows: [
      buildRow('counterCash', formatSignedNumber(figures.counterCash)),
      buildRow('handedOverCash', formatSignedNumber(figures.handedOverCash)),
      buildRow('expenses', formatSignedNumber(0 - figures.expenses)),
    ],
    outsideRows: [
      buildRow('online', formatMoney(figures.online)),
      buildRow('driverCash', formatMoney(figures.driverCash)),
      figures.handoverDifference !== 0 &&
        buildRow('handoverDifference', formatMoney(figures.handoverDifference)),
    ].filter(Boolean),
    shipmentRows: [
      buildRow('booked', formatNumber(figures.bookedCount)),
      buildRow('delivered', formatNumber(figures.deliveredCount)),
    ],
  };
}
