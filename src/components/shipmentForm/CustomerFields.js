import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { compactText, normalizePhone } from '../../domain/input';
import { useTranslation } from '../../i18n';
import { useCustomerSuggestions } from '../../store/shipments';
import { spacing } from '../../theme';
import FormField from '../forms/FormField';
import Column from '../layout/Column';
import SectionTitle from '../layout/SectionTitle';
import CustomerSuggestion from './CustomerSuggestion';
import FieldRow from './FieldRow';

function Suggestions({
  form,
  role,
  recentCustomers,
  isPhoneFocused,
  onSelect,
}) {
  const { t } = useTranslation();
  const [phoneText, name] = useWatch({
    control: form.control,
    name: [`${role}Phone`, `${role}Name`],
  });
  const matches = useCustomerSuggestions(phoneText, role);
  const isBlank = compactText(phoneText) === '';
  const isComplete = name !== '' && normalizePhone(phoneText) !== null;
  const customers = isBlank ? recentCustomers : matches;
  const isVisible = !isComplete && customers.length > 0;
  const { scrollToField } = form;

  // The system scrolls only the field above the keyboard, not the suggestions under it.
  useEffect(() => {
    if (isVisible && isPhoneFocused && Keyboard.isVisible()) {
      scrollToField(`${role}Phone`, spacing.sm);
    }
  }, [isPhoneFocused, isVisible, role, scrollToField]);

  if (!isVisible) {
    return null;
  }
  return (
    <Column gap="sm">
      {isBlank && (
        <SectionTitle>{t('shipmentForm.recentReceivers')}</SectionTitle>
      )}
      {customers.map(customer => (
        <CustomerSuggestion
          key={customer.phone}
          customer={customer}
          onPress={() => onSelect(customer)}
        />
      ))}
    </Column>
  );
}

/** The phone, name and city of the sender or the receiver, with known customers under the phone. */
export default function CustomerFields({
  form,
  role,
  recentCustomers = [],
  autoFocus,
  onSelect,
}) {
  const { t } = useTranslation();
  const [isPhoneFocused, setIsPhoneFocused] = useState(false);

  // Both cards show the same short labels; a screen reader hears whose field it is.
  const getProps = (suffix, label) => {
    const props = form.getTextFieldProps(role + suffix);
    return { ...props, label, 'aria-label': props.label, autoComplete: 'off' };
  };

  return (
    <>
      <FormField
        {...getProps('Phone', t('common.phone'))}
        kind="phone"
        autoFocus={autoFocus}
        onFocus={() => setIsPhoneFocused(true)}
        onBlur={() => setIsPhoneFocused(false)}
      />
      <Suggestions
        form={form}
        role={role}
        recentCustomers={recentCustomers}
        isPhoneFocused={isPhoneFocused}
        onSelect={onSelect}
      />
      <FieldRow>
        <FormField {...getProps('Name', t('common.name'))} kind="name" />
        <FormField {...getProps('City', t('shipmentForm.city'))} kind="name" />
      </FieldRow>
    </>
  );
}
