import DateTimePickerModal from 'react-native-modal-datetime-picker';

function clampDate(date, minimumDate, maximumDate) {
  if (minimumDate && date < minimumDate) {
    return minimumDate;
  }
  return maximumDate && date > maximumDate ? maximumDate : date;
}

export default function DatePicker({
  isVisible,
  date,
  minimumDate,
  maximumDate,
  confirmText,
  cancelText,
  isDark,
  onConfirm,
  onCancel,
}) {
  // Android's year list can select a date outside the range.
  const confirmDate = selectedDate =>
    onConfirm(clampDate(selectedDate, minimumDate, maximumDate));

  return (
    <DateTimePickerModal
      mode="date"
      isVisible={isVisible}
      date={date}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      confirmTextIOS={confirmText}
      cancelTextIOS={cancelText}
      positiveButton={{ label: confirmText }}
      negativeButton={{ label: cancelText }}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      onConfirm={confirmDate}
      onCancel={onCancel}
    />
  );
}
