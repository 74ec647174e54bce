import axios, { AxiosError } from 'axios';
import { useDevice } from '../device';

const isConnected = () =>
  navigator.onLine && !useDevice.getState().isAirplaneMode;

const sendWithXhr = axios.getAdapter('xhr');

// Airplane mode also has to stop the requests that the app sends without asking `network`.
axios.defaults.adapter = config =>
  isConnected()
    ? sendWithXhr(config)
    : Promise.reject(
        new AxiosError('Airplane mode is on', AxiosError.ERR_NETWORK, config),
      );

export const network = {
  subscribe(listener) {
    const report = () => listener(isConnected());
    const unsubscribe = useDevice.subscribe((state, previousState) => {
      if (state.isAirplaneMode !== previousState.isAirplaneMode) {
        report();
      }
    });
    window.addEventListener('online', report);
    window.addEventListener('offline', report);
    report();
    return () => {
      unsubscribe();
      window.removeEventListener('online', report);
      window.removeEventListener('offline', report);
    };
  },
};
