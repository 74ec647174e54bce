import { useFormatters, useTranslation } from '../../i18n';
import { useBranch } from '../../store/branches';
import Amount from '../Amount';
import AppText from '../AppText';
import ValueRow from '../ValueRow';
import Banner from '../feedback/Banner';
import Row from '../layout/Row';
import Sheet from '../sheets/Sheet';
import PayoutBadge from './PayoutBadge';

/** One payout with its notes and the time of each step. */
export default function PayoutSheet({ payout }) {
  const { t } = useTranslation();
  const { formatBranchName, formatDateTime, formatNote, joinParts } =
    useFormatters();
  const branch = useBranch(payout.branchId);
  const isRejected = payout.state === 'rejected';
  const steps = [
    { state: 'requested', at: payout.requestedAt },
    { state: isRejected ? 'rejected' : 'approved', at: payout.decidedAt },
    { state: 'paid', at: payout.paidAt },
  ].filter(step => step.at);
  return (
    <Sheet
      title={t('wallet.payout')}
      subtitle={joinParts(formatBranchName(branch), payout.requestedByName)}
    >
      <Row isSpread>
        <Amount amount={payout.amount} />
        <PayoutBadge state={payout.state} />
      </Row>
      {payout.note ? <AppText>{formatNote(payout.note)}</AppText> : null}
      {steps.map(({ state, at }) => (
        <ValueRow
          key={state}
          label={t(`payouts.states.${state}`)}
          value={formatDateTime(at)}
        />
      ))}
      {payout.decisionNote ? (
        <Banner
          tone={isRejected ? 'danger' : 'neutral'}
          message={formatNote(payout.decisionNote)}
        />
      ) : null}
    </Sheet>
  );
}
