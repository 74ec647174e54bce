import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet } from 'react-native';

import { buildCallUrl, buildSmsUrl } from '../../domain/contactUrls';
import { useFormatters, useTranslation } from '../../i18n';
import { useEmployee } from '../../store/employees';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import IconButton from '../IconButton';
import Column from '../layout/Column';
import DividedRows from '../layout/DividedRows';
import Row from '../layout/Row';
import useOpenLink from '../useOpenLink';

function Contact({ caption, name, phone }) {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const openLink = useOpenLink();
  return (
    <Row gap="xs" style={styles.contact}>
      <Column isFlexible>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {caption}
        </AppText>
        <AppText variant="strong">{name}</AppText>
        {phone && (
          <AppText variant="caption" color="textSecondary">
            {formatPhone(phone)}
          </AppText>
        )}
      </Column>
      {phone && (
        <>
          <IconButton
            icon={MessageSquare}
            label={t('shipmentDetail.sendSms', { name })}
            hasTile
            onPress={() => openLink(buildSmsUrl(phone))}
          />
          <IconButton
            icon={Phone}
            label={t('common.call', { name })}
            hasTile
            onPress={() => openLink(buildCallUrl(phone))}
          />
        </>
      )}
    </Row>
  );
}

export default function PartiesCard({ shipment }) {
  const { t } = useTranslation();
  const { joinParts } = useFormatters();
  // Only the assignee's own branch has the assignee's phone.
  const assignee = useEmployee(shipment.assigneeId);
  const hasDriver = Boolean(shipment.assigneeName) && !shipment.recipientName;
  return (
    <Card padding="rows">
      <DividedRows>
        {['receiver', 'sender'].map(role => (
          <Contact
            key={role}
            caption={joinParts(
              t(`shipmentForm.${role}`),
              shipment[`${role}City`],
            )}
            name={shipment[`${role}Name`]}
            phone={shipment[`${role}Phone`]}
          />
        ))}
        {hasDriver && (
          <Contact
            caption={t('common.roles.driver')}
            name={shipment.assigneeName}
            phone={assignee?.phone}
          />
        )}
      </DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  contact: { paddingVertical: spacing.md, marginEnd: -spacing.xs },
});
