/** Returns the translation key and tone of a `difference`: counted minus expected cash. */
export default function describeDifference(difference) {
  if (difference === 0) {
    return { labelKey: 'driverCash.exact', tone: 'success' };
  }
  return difference < 0
    ? { labelKey: 'driverCash.short', tone: 'danger' }
    : { labelKey: 'driverCash.over', tone: 'warning' };
}
