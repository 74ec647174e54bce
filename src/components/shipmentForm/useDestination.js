import { useFormatters } from '../../i18n';
import { useBranches } from '../../store/branches';

/** Returns the branch options, and a function that defaults the receiver's city to a branch's. */
export default function useDestination(form) {
  const { formatBranchCity, formatBranchName } = useFormatters();
  const branches = useBranches();

  function fillReceiverCity(branchId) {
    const city = form.getValues('receiverCity').trim();
    const isBranchCity = branches.some(branch =>
      [branch.city, formatBranchCity(branch)].includes(city),
    );
    if (city === '' || isBranchCity) {
      const branch = branches.find(({ id }) => id === branchId);
      form.fillFields({ receiverCity: formatBranchCity(branch) });
    }
  }

  const options = branches.map(branch => ({
    value: branch.id,
    label: formatBranchName(branch),
    description: formatBranchCity(branch),
  }));
  return { options, fillReceiverCity };
}
