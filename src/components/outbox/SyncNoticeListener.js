import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useFormatters, useTranslation } from '../../i18n';
import { subscribeToNotices } from '../../store/syncStore';
import { showToast } from '../feedback/Toaster';
import useItemDescription from './useItemDescription';

/** Shows a toast when the server refuses, drops or skips a queued change. The Sync screen shows a card instead. */
export default function SyncNoticeListener() {
  const { t } = useTranslation();
  const { joinParts } = useFormatters();
  const navigation = useNavigation();
  const describeItem = useItemDescription();

  const showNotice = useEffectEvent(item => {
    if (navigation.getCurrentRoute()?.name === 'Sync') {
      return;
    }
    const { title, code } = describeItem(item);
    const change = joinParts(title, code);
    if (item.state === 'skipped') {
      const count = item.skipped.length;
      showToast(t('sync.skipped.toast', { change, count }), 'info');
    } else if (item.state === 'dropped' && item.currentStatus) {
      const status = t(`status.${item.currentStatus}`);
      showToast(t('sync.dropped.toast', { code, status }), 'info');
    } else {
      showToast(t('sync.failedToast', { change }), 'danger');
    }
  });

  useEffect(() => subscribeToNotices(showNotice), []);
  return null;
}
