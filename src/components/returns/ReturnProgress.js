import Hourglass from 'lucide-react-native/icons/hourglass';
import { getReturnStep } from '../../domain/returns';
import { useFormatters, useTranslation } from '../../i18n';
import { useBranch } from '../../store/branches';
import { useUser } from '../../store/sessionStore';
import AppText from '../AppText';
import Button from '../Button';
import Icon from '../Icon';
import Column from '../layout/Column';
import Row from '../layout/Row';
import ReturnSteps from './ReturnSteps';

function WaitingNote({ shipment, to }) {
  const { t } = useTranslation();
  const { formatBranchName } = useFormatters();
  const user = useUser();
  const otherBranch = useBranch(
    shipment.originBranchId === user.branchId
      ? shipment.destBranchId
      : shipment.originBranchId,
  );
  return (
    <Row>
      <Icon icon={Hourglass} size={16} color="textSecondary" />
      <Column isFlexible>
        <AppText variant="small" color="textSecondary">
          {t(`returns.next.${to}.waiting`, {
            branch: formatBranchName(otherBranch),
          })}
        </AppText>
      </Column>
    </Row>
  );
}

/**
 * The content of a card for a `shipment` with a `returnRecord`: its reason and states. With
 * `onAdvance(shipment, to)`, it also has a button for this branch's next step.
 */
export default function ReturnProgress({ shipment, onAdvance }) {
  const { t } = useTranslation();
  const step = getReturnStep(shipment, useUser());
  const { reason, state } = shipment.returnRecord;
  return (
    <Column gap="md">
      <AppText variant="small">{t('returns.reason', { reason })}</AppText>
      <ReturnSteps state={state} />
      {step?.blocker && <WaitingNote shipment={shipment} to={step.to} />}
      {step?.blocker === null && onAdvance && (
        <Button
          variant="outlined"
          label={t(`returns.next.${step.to}.action`)}
          onPress={() => onAdvance(shipment, step.to)}
        />
      )}
    </Column>
  );
}
