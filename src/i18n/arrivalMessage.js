import { getAmountsDue } from '../domain/money';
import { removeBidiMarks } from './bidi';
import { createTextFormatters, formatPhoneDigits } from './formatters';
import i18n from './i18n';

/** Returns the text that tells a receiver, in `language`, that `shipment` is at `branch`. */
export function buildArrivalMessage({
  shipment,
  branch,
  trackingUrl,
  language,
}) {
  const t = i18n.getFixedT(language);
  const { formatBranchName } = createTextFormatters({ t, language });
  const amount = getAmountsDue(shipment).receiver;
  const lines = [
    t('pickup.message.arrived', {
      name: shipment.receiverName,
      code: shipment.code,
      branch: formatBranchName(branch),
    }),
    amount > 0
      ? t('pickup.message.amountDue', { amount })
      : t('pickup.message.nothingDue'),
    branch.phone &&
      t('pickup.message.branchPhone', {
        // Without bidi marks, right-to-left text reverses digit groups that spaces separate.
        phone: formatPhoneDigits(branch.phone).replaceAll(' ', ''),
      }),
    trackingUrl,
  ];
  return removeBidiMarks(lines.filter(Boolean).join('\n'));
}
