import { render } from '@testing-library/react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import DatePicker from './DatePicker';

jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));

const MINIMUM_DATE = new Date(2027, 0, 1);
const MAXIMUM_DATE = new Date(2027, 0, 11);

function renderModalProps(props) {
  render(<DatePicker isVisible date={MAXIMUM_DATE} {...props} />);
  return DateTimePickerModal.mock.lastCall[0];
}

test.each([
  ['keeps a date in the range', new Date(2027, 0, 5), new Date(2027, 0, 5)],
  ['clamps a later date', new Date(2027, 5, 1), MAXIMUM_DATE],
  ['clamps an earlier date', new Date(2026, 5, 1), MINIMUM_DATE],
])('%s', (_, selectedDate, expected) => {
  const onConfirm = jest.fn();
  renderModalProps({
    minimumDate: MINIMUM_DATE,
    maximumDate: MAXIMUM_DATE,
    onConfirm,
  }).onConfirm(selectedDate);
  expect(onConfirm).toHaveBeenCalledWith(expected);
});

test('translates the buttons on both platforms', () => {
  expect(
    renderModalProps({ confirmText: 'تایید', cancelText: 'لغو' }),
  ).toMatchObject({
    confirmTextIOS: 'تایید',
    cancelTextIOS: 'لغو',
    positiveButton: { label: 'تایید' },
    negativeButton: { label: 'لغو' },
  });
});
