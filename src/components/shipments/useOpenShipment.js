import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a stable handler that opens a shipment's detail, for memoized cards. */
export default function useOpenShipment() {
  const navigation = useNavigation();
  return useCallback(
    ({ id }) => navigation.navigate('ShipmentDetail', { shipmentId: id }),
    [navigation],
  );
}
