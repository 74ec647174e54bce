import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { STORAGE_NAME } from './settings';

/** The hardware and system state that the fakes read and write, and that the device panel shows. */
export const useDevice = create(
  persist(
    () => ({
      isAirplaneMode: false,
      isBluetoothOn: true,
      isPrinterOn: true,
      /** Each is 'granted', 'denied' or 'blocked'. */
      permissions: {
        camera: 'granted',
        bluetooth: 'granted',
        notifications: 'granted',
      },
      printedImages: [],
      displayedNotifications: [],
      sharedFiles: [],
      openedUrls: [],
      vibrations: [],
    }),
    {
      name: `${STORAGE_NAME}:device`,
      partialize: ({ isAirplaneMode, permissions }) => ({
        isAirplaneMode,
        permissions,
      }),
    },
  ),
);

export function appendToDevice(listName, entry) {
  useDevice.setState(state => ({ [listName]: [...state[listName], entry] }));
}

export function setPermission(name, status) {
  useDevice.setState(({ permissions }) => ({
    permissions: { ...permissions, [name]: status },
  }));
}
