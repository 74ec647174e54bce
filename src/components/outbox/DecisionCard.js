import { useFormatters } from '../../i18n';
import AppText from '../AppText';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import Column from '../layout/Column';
import Row from '../layout/Row';

/** The frame of an outbox `item` that the server did not apply. Each action holds `Button` props. */
export default function DecisionCard({
  item,
  label,
  title,
  subject,
  message,
  primaryAction,
  secondaryAction,
  children,
}) {
  const { formatDateTime } = useFormatters();
  return (
    <Card>
      <Column gap="xs">
        <Row isSpread>
          <AppText
            variant="label"
            color={item.state === 'failed' ? 'danger' : 'warning'}
          >
            {label}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatDateTime(item.at)}
          </AppText>
        </Row>
        <AppText variant="strong" role="heading">
          {title}
        </AppText>
        {subject ? (
          <AppText variant="caption" color="textSecondary">
            {subject}
          </AppText>
        ) : null}
        <AppText variant="small" color="textSecondary">
          {message}
        </AppText>
      </Column>
      {children}
      <ButtonRow
        primaryAction={primaryAction}
        secondaryAction={secondaryAction}
      />
    </Card>
  );
}
