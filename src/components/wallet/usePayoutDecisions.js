import { useFormatters, useTranslation } from '../../i18n';
import { changePayoutState } from '../../store/wallet';
import { showToast } from '../feedback/Toaster';
import useAction from '../feedback/useAction';
import { requestConfirmation } from '../sheets/ConfirmSheet';
import { requestNote } from '../sheets/NoteSheet';

/** The administrator's actions on `payout`. Each asks first, because none can be undone. */
export default function usePayoutDecisions(payout, branchName) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { run, isRunning } = useAction();
  const params = { amount: formatMoney(payout.amount), branch: branchName };

  async function changeState(to, note) {
    await changePayoutState(payout.id, to, note);
    showToast(t(`payouts.done.${to}`));
  }

  async function confirmState(to) {
    const isConfirmed = await requestConfirmation({
      title: t(`payouts.questions.${to}`, params),
      message: t(`payouts.effects.${to}`, params),
      confirmLabel: t(`payouts.actions.${to}`),
    });
    if (isConfirmed) {
      await run(() => changeState(to));
    }
  }

  function requestRejection() {
    return requestNote({
      title: t('payouts.questions.rejected', params),
      subtitle: t('payouts.effects.rejected', params),
      fieldLabel: t('common.reason'),
      confirmLabel: t('payouts.actions.rejected'),
      isDestructive: true,
      onSubmit: note => changeState('rejected', note),
    });
  }

  return { confirmState, requestRejection, isRunning };
}
