import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { useFormatters, useTranslation } from '../../i18n';
import { useOwnBranch } from '../../store/branches';
import AppText from '../AppText';
import Card from '../Card';
import EllipsizedText from '../EllipsizedText';
import Icon from '../Icon';
import Column from '../layout/Column';
import Row from '../layout/Row';
import CustomerFields from './CustomerFields';
import { getCustomerTexts } from './formTexts';
import useDestination from './useDestination';

function SenderSummary({ form, onPress }) {
  const { t } = useTranslation();
  const { formatPhone, joinParts } = useFormatters();
  const { senderName, senderPhone, senderCity } = form.getValues();
  return (
    <Card onPress={onPress} accessibilityHint={t('common.edit')}>
      <Row gap="md">
        <Column gap="xs" isFlexible>
          <AppText variant="strong" numberOfLines={1}>
            {joinParts(t('shipmentForm.sender'), senderCity)}
          </AppText>
          <Row>
            <EllipsizedText variant="small">{senderName}</EllipsizedText>
            <AppText variant="small" color="textSecondary">
              {formatPhone(senderPhone)}
            </AppText>
          </Row>
        </Column>
        <Icon icon={Pencil} size={18} color="primary" />
      </Row>
    </Card>
  );
}

/** A known sender collapses to one line. `isKnown` starts it that way. */
export default function SenderCard({ form, isKnown, autoFocus }) {
  const { t } = useTranslation();
  const ownBranch = useOwnBranch();
  const { fillReceiverCity } = useDestination(form);
  const [isCollapsed, setIsCollapsed] = useState(isKnown);

  function selectSender(customer) {
    const { destBranchId } = customer;
    form.fillFields(getCustomerTexts('sender', customer));
    // A customer who last sent to this branch from another is not booking a local delivery.
    if (!form.getValues('destBranchId') && destBranchId !== ownBranch.id) {
      form.fillFields({ destBranchId });
      fillReceiverCity(destBranchId);
    }
    setIsCollapsed(true);
    form.setFocus('receiverPhone');
  }

  if (isCollapsed) {
    return <SenderSummary form={form} onPress={() => setIsCollapsed(false)} />;
  }
  return (
    <Card title={t('shipmentForm.sender')}>
      <CustomerFields
        form={form}
        role="sender"
        autoFocus={autoFocus}
        onSelect={selectSender}
      />
    </Card>
  );
}
