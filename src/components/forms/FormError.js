import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useFormatters } from '../../i18n';
import Banner from '../feedback/Banner';

/** Shows a failed save that belongs to no single field. */
export default function FormError({ form }) {
  const { formatError } = useFormatters();
  if (!form.submitError) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      message={formatError(form.submitError)}
    />
  );
}
