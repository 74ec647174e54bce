import { useFormatters, useTranslation } from '../../i18n';
import { useBranch } from '../../store/branches';
import { useSyncStore } from '../../store/syncStore';
import Amount from '../Amount';
import AppText from '../AppText';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import ValueRow from '../ValueRow';
import Column from '../layout/Column';
import Row from '../layout/Row';
import PayoutBadge from './PayoutBadge';
import usePayoutDecisions from './usePayoutDecisions';

/** A requested or approved payout with the administrator's next step. `balance` is its branch's. */
export default function PayoutCard({ payout, balance }) {
  const { t } = useTranslation();
  const {
    formatBranchName,
    formatDateTime,
    formatMoney,
    formatNote,
    joinParts,
  } = useFormatters();
  const isOnline = useSyncStore(state => state.isOnline);
  const branchName = formatBranchName(useBranch(payout.branchId));
  const { confirmState, requestRejection, isRunning } = usePayoutDecisions(
    payout,
    branchName,
  );
  const isRequested = payout.state === 'requested';
  const nextState = isRequested ? 'approved' : 'paid';
  return (
    <Card>
      <Column>
        <Row isSpread>
          <Column isFlexible>
            <AppText variant="strong" numberOfLines={1}>
              {branchName}
            </AppText>
          </Column>
          <PayoutBadge state={payout.state} />
        </Row>
        <Amount amount={payout.amount} />
        <AppText variant="caption" color="textSecondary">
          {joinParts(
            payout.requestedByName,
            formatDateTime(payout.requestedAt),
          )}
        </AppText>
      </Column>
      {payout.note ? (
        <AppText variant="small">{formatNote(payout.note)}</AppText>
      ) : null}
      {isRequested && balance !== undefined && (
        <ValueRow
          label={t('payouts.walletBalance')}
          value={formatMoney(balance)}
          tone={balance < payout.amount ? 'danger' : undefined}
        />
      )}
      <ButtonRow
        secondaryAction={
          isRequested && {
            label: t('payouts.actions.rejected'),
            isDisabled: !isOnline || isRunning,
            onPress: requestRejection,
          }
        }
        primaryAction={{
          label: t(`payouts.actions.${nextState}`),
          isDisabled: !isOnline,
          isLoading: isRunning,
          onPress: () => confirmState(nextState),
        }}
      />
    </Card>
  );
}
