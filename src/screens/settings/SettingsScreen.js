import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Printer from 'lucide-react-native/icons/printer';
import { version } from '../../../package.json';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import SyncBanner from '../../components/feedback/SyncBanner';
import useAction from '../../components/feedback/useAction';
import Column from '../../components/layout/Column';
import DividedRows from '../../components/layout/DividedRows';
import Header from '../../components/layout/Header';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import SectionTitle from '../../components/layout/SectionTitle';
import DisplaySettings from '../../components/settings/DisplaySettings';
import NotificationsSwitch from '../../components/settings/NotificationsSwitch';
import { requestConfirmation } from '../../components/sheets/ConfirmSheet';
import { useFormatters, useTranslation } from '../../i18n';
import { canOpenRoute } from '../../navigation/routeAccess';
import { useOwnBranch } from '../../store/branches';
import { usePreferencesStore } from '../../store/preferencesStore';
import { signOut, useUser } from '../../store/sessionStore';
import { useSyncStore } from '../../store/syncStore';

function AccountCard({ user }) {
  const { t } = useTranslation();
  const { formatBranchName, formatPhone, joinParts } = useFormatters();
  const branch = useOwnBranch();
  return (
    <Card>
      <Row gap="md">
        <Avatar name={user.name} size={56} />
        <Column isFlexible>
          <AppText variant="title">{user.name}</AppText>
          <AppText variant="small" color="textSecondary">
            {joinParts(
              t(`common.roles.${user.role}`),
              formatBranchName(branch),
            )}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {formatPhone(user.phone)}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

function SignOutButton() {
  const { t } = useTranslation();
  const { run } = useAction();
  const count = useSyncStore(state => state.queuedCount + state.failedCount);

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOutTitle'),
      message:
        count > 0
          ? t('settings.signOutQueued', { count })
          : t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return (
    <Button
      variant="outlined"
      icon={LogOut}
      label={t('settings.signOut')}
      onPress={() => run(confirmSignOut)}
    />
  );
}

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const printer = usePreferencesStore(state => state.printer);
  return (
    <Screen>
      <Header title={t('menu.routes.Settings')} />
      <ScrollContent>
        <SyncBanner />
        <AccountCard user={user} />
        <SectionTitle>{t('settings.display')}</SectionTitle>
        <DisplaySettings />
        <SectionTitle>{t('settings.device')}</SectionTitle>
        <Card padding="rows">
          <DividedRows>
            {canOpenRoute(user, 'PrinterSettings') && (
              <ListRow
                icon={Printer}
                title={t('menu.routes.PrinterSettings')}
                subtitle={
                  printer?.name ?? t('printing.prompts.no_printer.title')
                }
                onPress={() => navigation.navigate('PrinterSettings')}
              />
            )}
            <NotificationsSwitch />
          </DividedRows>
        </Card>
        <SectionTitle>{t('dashboard.account')}</SectionTitle>
        <Card padding="rows">
          <ListRow
            icon={KeyRound}
            title={t('settings.changePassword')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </Card>
        <SignOutButton />
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('settings.version', { version })}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
