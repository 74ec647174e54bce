import { screen } from '@testing-library/react-native';
import { i18n } from '../src/i18n';
import { pressControl, renderApp, scanCodes } from './renderApp';

/** Renders the app with `shipment` cached and opens it by a scan. Takes the options of `renderApp`. */
export default async function renderShipmentDetail(shipment, options) {
  const session = await renderApp({ shipments: [shipment], ...options });
  await pressControl(i18n.t('common.scan'));
  await scanCodes(shipment.code);
  await screen.findByRole('button', { name: i18n.t('common.more') });
  return session;
}
