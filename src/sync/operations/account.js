import * as authApi from '../../api/auth';
import * as notificationsApi from '../../api/notifications';

export const ACCOUNT_OPERATIONS = {
  saveLanguage: { send: authApi.updateProfile },
  markNotificationsRead: {
    send: notificationsApi.markNotificationsRead,
    overlay: (draft, { payload, at }) =>
      payload.ids.forEach(id =>
        draft.update(
          'notifications',
          id,
          ({ readAt }) => !readAt && { readAt: at },
        ),
      ),
  },
};
