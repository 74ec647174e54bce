import { useFormatters } from '../../i18n';
import Avatar from '../Avatar';
import Card from '../Card';
import ListRow from '../ListRow';
import DividedRows from '../layout/DividedRows';
import useEmployeeLabels from './useEmployeeLabels';

function StaffRow({ employee, onPress }) {
  const { joinParts } = useFormatters();
  const { roleLabel, branchLabel } = useEmployeeLabels(employee);
  return (
    <ListRow
      leading={<Avatar name={employee.name} />}
      title={employee.name}
      subtitle={joinParts(roleLabel, branchLabel)}
      onPress={() => onPress(employee)}
    />
  );
}

/** A titled list of `employees`, or nothing when it is empty. */
export default function StaffCard({ title, employees, onPress }) {
  if (employees.length === 0) {
    return null;
  }
  return (
    <Card title={title} padding="rows">
      <DividedRows>
        {employees.map(employee => (
          <StaffRow key={employee.id} employee={employee} onPress={onPress} />
        ))}
      </DividedRows>
    </Card>
  );
}
