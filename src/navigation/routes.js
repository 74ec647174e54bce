import DashboardScreen from '../screens/dashboard/DashboardScreen';
import ChangePasswordScreen from '../screens/settings/ChangePasswordScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';

/** The screens of a signed-in user by route name. The first is the initial route. */
export const SCREENS = {
  Dashboard: DashboardScreen,
  ChangePassword: ChangePasswordScreen,
  Settings: SettingsScreen,
};
