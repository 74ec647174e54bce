import Phone from 'lucide-react-native/icons/phone';
import UserX from 'lucide-react-native/icons/user-x';
import { buildCallUrl } from '../../domain/contactUrls';
import { useFormatters, useTranslation } from '../../i18n';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Badge from '../Badge';
import Card from '../Card';
import IconButton from '../IconButton';
import ValueRow from '../ValueRow';
import Column from '../layout/Column';
import Divider from '../layout/Divider';
import Row from '../layout/Row';
import useOpenLink from '../useOpenLink';
import useEmployeeLabels from './useEmployeeLabels';

export default function ProfileCard({ employee }) {
  const { t } = useTranslation();
  const { formatCode, formatPhone, joinParts } = useFormatters();
  const { roleLabel, branchLabel } = useEmployeeLabels(employee);
  const openLink = useOpenLink();
  const { name, username, phone, active } = employee;
  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} size={56} />
        <Column isFlexible>
          <AppText variant="title" numberOfLines={3}>
            {name}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {joinParts(roleLabel, branchLabel)}
          </AppText>
        </Column>
        <IconButton
          icon={Phone}
          label={t('common.call', { name })}
          hasTile
          onPress={() => openLink(buildCallUrl(phone))}
        />
      </Row>
      {!active && (
        <Row>
          <Badge
            icon={UserX}
            tone="muted"
            label={t('employees.cannotSignIn')}
          />
        </Row>
      )}
      <Divider />
      <ValueRow label={t('common.phone')} value={formatPhone(phone)} />
      <ValueRow label={t('employees.username')} value={formatCode(username)} />
    </Card>
  );
}
