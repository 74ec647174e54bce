import Amount from '../Amount';
import AppText from '../AppText';

/** The main sum of a screen, as a child of `Header`. An undefined `amount` is not loaded yet. */
export default function HeaderAmount({ label, amount }) {
  return (
    <>
      <AppText variant="caption" color="onHeaderSecondary">
        {label}
      </AppText>
      {amount === undefined ? (
        <AppText variant="display" color="onHeaderSecondary">
          –
        </AppText>
      ) : (
        <Amount amount={amount} variant="display" isOnHeader />
      )}
    </>
  );
}
