import { useNavigation } from '@react-navigation/native';
import Boxes from 'lucide-react-native/icons/boxes';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useFormatters, useTranslation } from '../../i18n';
import Card from '../Card';
import ListRow from '../ListRow';
import DividedRows from '../layout/DividedRows';
import useHoldings from './useHoldings';

export default function HoldingsCard({ employee }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();
  const { shipmentCount, cashAmount } = useHoldings(employee.id);
  if (shipmentCount === 0 && cashAmount === 0) {
    return null;
  }
  return (
    <Card padding="rows">
      <DividedRows>
        {shipmentCount > 0 && (
          <ListRow
            icon={Boxes}
            title={t('common.shipmentCount', { count: shipmentCount })}
            subtitle={t('employees.currentLoad')}
            onPress={() =>
              navigation.navigate('DriverLoad', { driverId: employee.id })
            }
          />
        )}
        {cashAmount > 0 && (
          <ListRow
            icon={HandCoins}
            title={formatMoney(cashAmount)}
            subtitle={t('employees.cashHeld')}
            onPress={() => navigation.navigate('DriverCash')}
          />
        )}
      </DividedRows>
    </Card>
  );
}
