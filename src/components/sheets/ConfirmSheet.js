import { i18n, useTranslation } from '../../i18n';
import { showSheet } from '../../store/overlayStore';
import Sheet from './Sheet';

function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  content,
  onClose,
}) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      subtitle={message}
      secondaryAction={{
        label: cancelLabel ?? t('common.notNow'),
        onPress: () => onClose(false),
      }}
      primaryAction={{
        label: confirmLabel,
        variant: isDestructive ? 'danger' : 'filled',
        onPress: () => onClose(true),
      }}
    >
      {content}
    </Sheet>
  );
}

/** Asks a yes-or-no question. `options` are the props of `ConfirmSheet`. */
export async function requestConfirmation(options) {
  return Boolean(await showSheet(ConfirmSheet, options));
}

export function confirmDiscard() {
  return requestConfirmation({
    title: i18n.t('common.discardTitle'),
    message: i18n.t('common.discardMessage'),
    confirmLabel: i18n.t('common.discard'),
    cancelLabel: i18n.t('common.keepEditing'),
    isDestructive: true,
  });
}
