import { useNavigation } from '@react-navigation/native';
import Boxes from 'lucide-react-native/icons/boxes';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Send from 'lucide-react-native/icons/send';
import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTranslation } from '../../i18n';
import { usePermission } from '../../store/sessionStore';
import { createThemedStyles, radius, spacing, useTheme } from '../../theme';
import AppText, { fitWholeWords } from '../AppText';
import Card from '../Card';
import Icon from '../Icon';

const BRANCH_ACTIONS = [
  {
    route: 'ShipmentForm',
    labelKey: 'shipments.newShipment',
    icon: PackagePlus,
  },
  { route: 'Scan', labelKey: 'common.scan', icon: ScanLine },
  { route: 'Shipments', labelKey: 'menu.routes.Shipments', icon: Boxes },
];

const ADMINISTRATOR_ACTIONS = [
  { route: 'Payouts', labelKey: 'menu.routes.Payouts', icon: Send },
  { route: 'Reports', labelKey: 'menu.routes.Reports', icon: ChartColumn },
  { route: 'Employees', labelKey: 'menu.routes.Employees', icon: Users },
];

function ActionCard({ label, icon, isPrimary, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Card padding="none" onPress={onPress} style={styles.card}>
      <View style={styles.wave}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 120 40"
          preserveAspectRatio="none"
        >
          <Path
            d="M0 18Q20 6 44 16T86 12Q104 2 120 8V40H0Z"
            fill={colors.tint}
          />
        </Svg>
      </View>
      <AppText variant="smallStrong" {...fitWholeWords(label)}>
        {label}
      </AppText>
      <View style={[styles.iconTile, isPrimary && styles.primaryIconTile]}>
        <Icon icon={icon} color={isPrimary ? 'onAccent' : 'onPrimary'} />
      </View>
    </Card>
  );
}

/** The role's three most frequent actions, overlapping the header's lower edge. */
function ActionCards() {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = usePermission('operate_shipments')
    ? BRANCH_ACTIONS
    : ADMINISTRATOR_ACTIONS;
  return (
    <View style={styles.row}>
      <View style={styles.headerEdge} />
      {actions.map(({ route, labelKey, icon }, index) => (
        <ActionCard
          key={route}
          label={t(labelKey)}
          icon={icon}
          isPrimary={index === 0}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </View>
  );
}

export default memo(ActionCards);

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginTop: -spacing.md,
    marginHorizontal: -spacing.lg,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  headerEdge: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    height: 44,
    backgroundColor: colors.header,
    borderBottomStartRadius: radius.lg,
    borderBottomEndRadius: radius.lg,
  },
  card: {
    flex: 1,
    justifyContent: 'space-between',
    gap: 6,
    paddingVertical: 10,
    paddingStart: 10,
    paddingEnd: 2,
    overflow: 'hidden',
  },
  wave: { position: 'absolute', start: 0, end: 0, bottom: 0, height: 40 },
  iconTile: {
    width: 38,
    height: 38,
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    marginEnd: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.primary,
  },
  primaryIconTile: { backgroundColor: colors.accent },
}));
