import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { normalizeCode } from '../../domain/input';
import { extractLookupKey } from '../../domain/scanning';
import { useFormatters, useTranslation } from '../../i18n';
import AppText from '../AppText';
import ButtonRow from '../ButtonRow';
import IconTile from '../IconTile';
import Column from '../layout/Column';
import Row from '../layout/Row';

function getExplanationKey(text, error) {
  if (error.code !== 'not_found') {
    return 'scan.searchedPhoneOnly';
  }
  if (!extractLookupKey(text)) {
    return 'scan.notLabel';
  }
  return normalizeCode(text)?.startsWith('TMP-')
    ? 'scan.notSyncedYet'
    : 'scan.notAtBranch';
}

/** Says why the scanned `text` opened no shipment. Any `error` but not_found means that the server gave no answer. */
export default function LookupFailure({ text, error, onRetry, onDismiss }) {
  const { t } = useTranslation();
  const { formatCode } = useFormatters();
  const code = normalizeCode(text);
  const canRetry = error.code !== 'not_found';
  return (
    <>
      <Row gap="md" accessible role="alert">
        <IconTile
          icon={canRetry ? CloudOff : SearchX}
          tone={canRetry ? 'warning' : 'danger'}
          size={48}
        />
        <Column isFlexible>
          <AppText variant="title">{t('common.shipmentNotFound')}</AppText>
          {code && (
            <AppText variant="smallStrong" color="textSecondary">
              {formatCode(code)}
            </AppText>
          )}
        </Column>
      </Row>
      <AppText variant="small" color="textSecondary">
        {t(getExplanationKey(text, error))}
      </AppText>
      <ButtonRow
        secondaryAction={{ label: t('common.done'), onPress: onDismiss }}
        primaryAction={
          canRetry && { label: t('common.retry'), onPress: onRetry }
        }
      />
    </>
  );
}
