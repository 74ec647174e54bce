import Hourglass from 'lucide-react-native/icons/hourglass';
import { getRefundDue } from '../../domain/money';
import { getReturnStep } from '../../domain/returns';
import { useFormatters, useTranslation } from '../../i18n';
import { useBranch } from '../../store/branches';
import { useUser } from '../../store/sessionStore';
import { changeReturnState } from '../../store/shipmentActions';
import AppText from '../AppText';
import Button from '../Button';
import Icon from '../Icon';
import { showToast } from '../feedback/Toaster';
import useAction from '../feedback/useAction';
import Column from '../layout/Column';
import Row from '../layout/Row';
import { requestConfirmation } from '../sheets/ConfirmSheet';
import ReturnSteps from './ReturnSteps';

function NextStep({ shipment }) {
  const { t } = useTranslation();
  const { formatBranchName, formatCode } = useFormatters();
  const user = useUser();
  const { run, isRunning } = useAction();
  const otherBranch = useBranch(
    shipment.originBranchId === user.branchId
      ? shipment.destBranchId
      : shipment.originBranchId,
  );
  const step = getReturnStep(shipment, user);

  if (!step) {
    return null;
  }
  if (step.blocker) {
    return (
      <Row>
        <Icon icon={Hourglass} size={16} color="textSecondary" />
        <Column isFlexible>
          <AppText variant="small" color="textSecondary">
            {t(`returns.next.${step.to}.waiting`, {
              branch: formatBranchName(otherBranch),
            })}
          </AppText>
        </Column>
      </Row>
    );
  }

  // No state of a return can be undone, so each is confirmed.
  async function advanceReturn() {
    const isConfirmed = await requestConfirmation({
      title: t(`returns.next.${step.to}.question`, {
        code: formatCode(shipment.code),
      }),
      message:
        step.to === 'closed' && getRefundDue(shipment) > 0
          ? t('returns.refundWarning', { amount: getRefundDue(shipment) })
          : t(`returns.next.${step.to}.detail`),
      confirmLabel: t(`returns.next.${step.to}.action`),
    });
    if (isConfirmed) {
      await changeReturnState(shipment.id, step.to);
      showToast(t(`returns.next.${step.to}.done`));
    }
  }

  return (
    <Button
      variant="outlined"
      label={t(`returns.next.${step.to}.action`)}
      isLoading={isRunning}
      onPress={() => run(advanceReturn)}
    />
  );
}

/** The content of a card for a `shipment` with a `returnRecord`: reason, states and next step. */
export default function ReturnProgress({ shipment }) {
  const { t } = useTranslation();
  const { reason, state } = shipment.returnRecord;
  return (
    <Column gap="md">
      <AppText variant="small">{t('returns.reason', { reason })}</AppText>
      <ReturnSteps state={state} />
      <NextStep key={shipment.id} shipment={shipment} />
    </Column>
  );
}
