import { useFormatters, useTranslation } from '../../i18n';
import { useBranch } from '../../store/branches';

/** The `name` of `batch`, which has no code until it is synced, and the cities at its ends. */
export default function useBatchLabels(batch) {
  const { t } = useTranslation();
  const { formatBranchCity, formatCode } = useFormatters();
  return {
    name: batch.code ? formatCode(batch.code) : t('batches.newBatch'),
    origin: formatBranchCity(useBranch(batch.originBranchId)),
    destination: formatBranchCity(useBranch(batch.destBranchId)),
  };
}
