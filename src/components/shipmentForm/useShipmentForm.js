import { useCallback, useEffect, useRef } from 'react';

import { SHIPMENT_FIELDS } from '../../domain/validation';
import { useTranslation } from '../../i18n';
import useValidatedForm from '../forms/useValidatedForm';

const FIELD_ORDER = [
  'senderPhone',
  'senderName',
  'senderCity',
  'receiverPhone',
  'receiverName',
  'receiverCity',
  'destBranchId',
  'pieces',
  'weightKg',
  'description',
  'shippingCharge',
  'itemValue',
  'notes',
];
const TEXT_FIELD_ORDER = FIELD_ORDER.filter(name => name !== 'destBranchId');

const CARD_TITLE_CLEARANCE = 64;

/**
 * A `useValidatedForm` for a shipment that scrolls `scrollRef` to its first error.
 *
 * @param lockedFields The blocker of each field that cannot change.
 * @param serverErrors The field errors of a write that the server refused.
 */
export default function useShipmentForm({
  defaultTexts,
  lockedFields,
  serverErrors,
}) {
  const { t } = useTranslation();
  const form = useValidatedForm(SHIPMENT_FIELDS, defaultTexts);
  const scrollRef = useRef(null);
  const framesRef = useRef({});
  const { getFieldState, setError } = form;
  const { submitCount } = form.formState;

  useEffect(() => {
    FIELD_ORDER.filter(name => serverErrors?.[name]).forEach(name => {
      const { code, limit } = serverErrors[name];
      setError(name, { type: code, limit });
    });
  }, [serverErrors, setError]);

  const scrollToField = useCallback((name, topMargin) => {
    const scrollView = scrollRef.current;
    framesRef.current[name]?.measureLayout(
      scrollView.getInnerViewRef(),
      (_x, y) => scrollView.scrollTo({ y: Math.max(0, y - topMargin) }),
    );
  }, []);

  // Focus alone does not scroll to the branch picker, or to a field that has the focus already.
  useEffect(() => {
    const name = FIELD_ORDER.find(field => getFieldState(field).invalid);
    scrollToField(name, CARD_TITLE_CLEARANCE);
  }, [getFieldState, scrollToField, serverErrors, submitCount]);

  function getFrameProps(name) {
    return {
      form,
      name,
      label: t(`shipmentForm.fields.${name}`),
      isLocked: Boolean(lockedFields[name]),
      frameRef: frame => {
        framesRef.current[name] = frame;
      },
    };
  }

  function getTextFieldProps(name) {
    const laterFields = TEXT_FIELD_ORDER.slice(
      TEXT_FIELD_ORDER.indexOf(name) + 1,
    );
    const nextField = laterFields.find(field => !lockedFields[field]);
    return { ...getFrameProps(name), nextField };
  }

  return {
    ...form,
    scrollRef,
    scrollToField,
    lockedFields,
    getFrameProps,
    getTextFieldProps,
  };
}
