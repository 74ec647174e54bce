import AppText from '../AppText';

export default function SectionTitle({ children, ...textProps }) {
  return (
    <AppText
      variant="label"
      color="textSecondary"
      role="heading"
      {...textProps}
    >
      {children}
    </AppText>
  );
}
