import Amount from '../Amount';
import AppText from '../AppText';

/** The main sum of a screen, as a child of `Header`. */
export default function HeaderAmount({ label, amount }) {
  return (
    <>
      <AppText variant="caption" color="onHeaderSecondary">
        {label}
      </AppText>
      <Amount amount={amount} variant="display" isOnHeader />
    </>
  );
}
