import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useEffect } from 'react';
import Banner from '../feedback/Banner';
import { hideToast } from '../feedback/Toaster';

/** A form's account of why the server refused it. It replaces the toast, which would cover it. */
export default function RefusalBanner({ message }) {
  useEffect(hideToast, []);
  return <Banner tone="danger" icon={CloudAlert} message={message} />;
}
