import { createServiceError } from '../../services/serviceError';

/** Asks for the permission when it is missing. Rejects with 'permission_denied' or 'permission_blocked'. */
export default async function requireBluetoothPermission(permissions) {
  if ((await permissions.check('bluetooth')) === 'granted') {
    return;
  }
  const status = await permissions.request('bluetooth');
  if (status !== 'granted') {
    throw createServiceError(
      `permission_${status}`,
      `The Bluetooth permission is ${status}`,
    );
  }
}
