import { LIMITS } from '../../domain/rules';
import { useFormatters, useTranslation } from '../../i18n';
import { useBranch } from '../../store/branches';
import { usePermission } from '../../store/sessionStore';

/** `branchLabel` is only for an administrator; `loadLabel` needs a `performance` row. */
export default function useEmployeeLabels(employee, performance) {
  const { t } = useTranslation();
  const { formatBranchCity, joinParts } = useFormatters();
  const isAdministrator = usePermission('view_all_branches');
  const branch = useBranch(employee.branchId);

  function formatLoad({ activeLoad, overdue }) {
    if (activeLoad === 0) {
      return t('assignments.free');
    }
    return joinParts(
      t('employees.onTheRoad', { activeLoad }),
      overdue > 0 &&
        t('employees.overdue', { overdue, hours: LIMITS.overdueHours }),
    );
  }

  return {
    roleLabel: t(`common.roles.${employee.role}`),
    branchLabel: isAdministrator && formatBranchCity(branch),
    loadLabel: performance && formatLoad(performance),
  };
}
