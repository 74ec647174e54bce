import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet } from 'react-native';
import { useFormatters, useTranslation } from '../../i18n';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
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
  retryAction,
  children,
}) {
  const { t } = useTranslation();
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
      {retryAction && (
        <Button
          {...retryAction}
          label={t('sync.retryUnchanged')}
          icon={RefreshCw}
          variant="text"
          style={styles.retry}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  retry: { marginVertical: -spacing.sm },
});
