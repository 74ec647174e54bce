import { useTranslation } from '../i18n';
import { useServices } from '../services/ServicesProvider';
import { showToast } from './feedback/Toaster';

/** Returns a function that opens a `tel:`, `sms:` or web URL in another app. */
export default function useOpenLink() {
  const { t } = useTranslation();
  const { links } = useServices();
  return url =>
    links
      .open(url)
      .catch(() => showToast(t('errors.link_unavailable'), 'danger'));
}
