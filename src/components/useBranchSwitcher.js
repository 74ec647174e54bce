import { useFormatters, useTranslation } from '../i18n';
import {
  selectBranch,
  useBranch,
  useBranches,
  useSelectedBranchId,
} from '../store/branches';
import { pickOption } from './sheets/OptionSheet';

/** The administrator's choice of branch: its `label`, and `openSwitcher` to change it. */
export default function useBranchSwitcher() {
  const { t } = useTranslation();
  const { formatBranchName } = useFormatters();
  const branches = useBranches();
  const selectedBranchId = useSelectedBranchId();
  const selectedBranch = useBranch(selectedBranchId);

  async function openSwitcher() {
    const branchId = await pickOption({
      title: t('dashboard.switchBranch'),
      selectedValue: selectedBranchId,
      options: [
        { value: null, label: t('dashboard.allBranches') },
        ...branches.map(branch => ({
          value: branch.id,
          label: formatBranchName(branch),
          description: branch.code,
        })),
      ],
    });
    if (branchId !== undefined) {
      selectBranch(branchId);
    }
  }

  return {
    label: formatBranchName(selectedBranch) || t('dashboard.allBranches'),
    openSwitcher,
  };
}
