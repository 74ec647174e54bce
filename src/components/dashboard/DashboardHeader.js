import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormatters, useTranslation } from '../../i18n';
import { useOwnBranch } from '../../store/branches';
import { useUnreadCount } from '../../store/notifications';
import { usePermission, useUser } from '../../store/sessionStore';
import { useSyncStore, useToday } from '../../store/syncStore';
import { TOUCH_TARGET, createThemedStyles, radius, spacing } from '../../theme';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Icon from '../Icon';
import OptionalTouchable from '../OptionalTouchable';
import Touchable from '../Touchable';
import Logo from '../illustrations/Logo';
import HeaderButton from '../layout/HeaderButton';
import MenuButton from '../layout/MenuButton';
import Row from '../layout/Row';
import useIsNarrowWindow from '../layout/useIsNarrowWindow';
import useBranchSwitcher from '../useBranchSwitcher';

const MAX_BADGE_COUNT = 99;

function selectConnectionKey({ isOnline, isLive, hasSnapshot }) {
  if (!isOnline) {
    return 'common.offline';
  }
  return isLive && hasSnapshot ? 'common.live' : 'dashboard.connecting';
}

function BranchTitle() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatBranchName, formatWeekdayAndDay, joinParts } = useFormatters();
  const canSwitchBranch = usePermission('view_all_branches');
  const switcher = useBranchSwitcher();
  const ownBranch = useOwnBranch();
  const connectionKey = useSyncStore(selectConnectionKey);
  const today = useToday();
  return (
    <OptionalTouchable
      onPress={canSwitchBranch ? switcher.openSwitcher : undefined}
      style={styles.titles}
    >
      <Row gap="xs">
        <AppText
          variant="title"
          color="onHeader"
          role="heading"
          numberOfLines={1}
          style={styles.title}
        >
          {canSwitchBranch
            ? switcher.label
            : formatBranchName(ownBranch) || t('common.appName')}
        </AppText>
        {canSwitchBranch && (
          <Icon icon={ChevronDown} size={18} color="onHeader" />
        )}
      </Row>
      <AppText variant="caption" color="onHeaderSecondary" numberOfLines={2}>
        {joinParts(formatWeekdayAndDay(today), t(connectionKey))}
      </AppText>
    </OptionalTouchable>
  );
}

function NotificationsButton({ onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatNumber, joinParts } = useFormatters();
  const count = useUnreadCount();
  return (
    <HeaderButton
      icon={Bell}
      label={joinParts(
        t('menu.routes.Notifications'),
        count > 0 && t('dashboard.unreadCount', { count }),
      )}
      onPress={onPress}
    >
      {count > 0 && (
        <View style={styles.badge}>
          <AppText variant="label" color="ink" allowFontScaling={false}>
            {formatNumber(Math.min(count, MAX_BADGE_COUNT))}
          </AppText>
        </View>
      )}
    </HeaderButton>
  );
}

function DashboardHeader() {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const user = useUser();
  // In a narrow window the branch name needs the room, and the menu also opens Settings.
  const hasAvatar = !useIsNarrowWindow();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <Logo />
      <BranchTitle />
      <NotificationsButton
        onPress={() => navigation.navigate('Notifications')}
      />
      {hasAvatar && (
        <Touchable
          aria-label={t('dashboard.account')}
          onPress={() => navigation.navigate('Settings')}
          style={styles.account}
        >
          <Avatar name={user.name} size={32} isOnHeader />
        </Touchable>
      )}
      <MenuButton />
    </View>
  );
}

export default memo(DashboardHeader);

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    paddingBottom: spacing.sm,
    backgroundColor: colors.header,
  },
  titles: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    marginStart: spacing.sm,
  },
  title: { flexShrink: 1 },
  account: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: 4,
    end: 3,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
