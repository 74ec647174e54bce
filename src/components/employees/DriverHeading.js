import AppText from '../AppText';
import Avatar from '../Avatar';
import Column from '../layout/Column';
import Row from '../layout/Row';

/** The first row of a driver's card. `children` render at its end. */
export default function DriverHeading({ name, caption, children }) {
  return (
    <Row gap="md">
      <Avatar name={name} />
      <Column isFlexible>
        <AppText variant="strong" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}
