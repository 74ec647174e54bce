import { useNavigation } from '@react-navigation/native';
import { getNotificationRoute } from '../../navigation/notificationRoutes';
import { selectBranch } from '../../store/branches';
import { markNotificationsRead } from '../../store/notifications';
import { listOpenSheets } from '../../store/overlayStore';
import { useUser } from '../../store/sessionStore';
import useAction from '../feedback/useAction';
import dismissSheets from '../sheets/dismissSheets';

/** Returns a function that opens a notification's record and marks it as read. A summary has no `id`. */
export default function useOpenNotification() {
  const navigation = useNavigation();
  const user = useUser();
  const { run } = useAction();
  return async notification => {
    // A sheet left open would act on one record above the screen of another.
    if (!(await dismissSheets(listOpenSheets()))) {
      return;
    }
    const { name, params } = getNotificationRoute(notification, user);
    if (name === 'Payouts') {
      // Another selected branch would hide the request.
      selectBranch(null);
    }
    navigation.navigate(name, params);
    if (notification.id) {
      run(() => markNotificationsRead([notification.id]));
    }
  };
}
