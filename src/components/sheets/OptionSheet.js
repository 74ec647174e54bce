import Check from 'lucide-react-native/icons/check';
import { showSheet } from '../../store/overlayStore';
import Icon from '../Icon';
import ListRow from '../ListRow';
import DividedRows from '../layout/DividedRows';
import Sheet from './Sheet';

function OptionSheet({ title, subtitle, options, selectedValue, onClose }) {
  const isChoice = selectedValue !== undefined;
  return (
    <Sheet title={title} subtitle={subtitle}>
      <DividedRows>
        {options.map(({ value, label, description, ...rowProps }) => {
          const isSelected = value === selectedValue;
          return (
            <ListRow
              key={String(value)}
              title={label}
              subtitle={description}
              trailing={isSelected && <Icon icon={Check} color="primary" />}
              onPress={() => onClose(value)}
              {...(isChoice && { role: 'radio', 'aria-checked': isSelected })}
              {...rowProps}
            />
          );
        })}
      </DividedRows>
    </Sheet>
  );
}

/**
 * Resolves with the `value` of the option that the user taps, or undefined.
 * An option is `{value, label, description?}` plus any `ListRow` props (`icon`, `tone`, `isDisabled`).
 */
export function pickOption({ title, subtitle, options, selectedValue }) {
  return showSheet(OptionSheet, { title, subtitle, options, selectedValue });
}
