import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { getMenuGroups } from '../../navigation/menu';
import { useUser } from '../../store/sessionStore';
import { spacing } from '../../theme';
import MenuTile from '../MenuTile';
import Column from '../layout/Column';
import SectionTitle from '../layout/SectionTitle';
import Sheet from './Sheet';

export default function MenuSheet({ onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();

  // Back from any menu destination leads to the dashboard, however deep the stack was.
  function openRoute(name) {
    const [dashboardRoute] = navigation.getRootState().routes;
    onClose();
    navigation.reset({ index: 1, routes: [dashboardRoute, { name }] });
  }

  return (
    <Sheet>
      {getMenuGroups(user).map(group => (
        <Column key={group.name} gap="xs">
          <SectionTitle>{t(`menu.groups.${group.name}`)}</SectionTitle>
          <View style={styles.tiles}>
            {group.items.map(({ route, icon }) => (
              <MenuTile
                key={route}
                icon={icon}
                label={t(`menu.routes.${route}`)}
                onPress={() => openRoute(route)}
              />
            ))}
          </View>
        </Column>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // At 320 dp the longest label needs most of the sheet's side padding.
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.md,
  },
});
