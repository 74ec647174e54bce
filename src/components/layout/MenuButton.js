import Menu from 'lucide-react-native/icons/menu';
import { memo } from 'react';
import { useTranslation } from '../../i18n';
import { showSheet } from '../../store/overlayStore';
import MenuSheet from '../sheets/MenuSheet';
import HeaderButton from './HeaderButton';

function MenuButton() {
  const { t } = useTranslation();
  return (
    <HeaderButton
      icon={Menu}
      label={t('menu.title')}
      onPress={() => showSheet(MenuSheet)}
    />
  );
}

export default memo(MenuButton);
