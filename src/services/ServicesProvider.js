import { createContext, useContext } from 'react';

const ServicesContext = createContext(null);

export default function ServicesProvider({ services, children }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

/** Returns the device services that the entry point passed to `App`. */
export function useServices() {
  return useContext(ServicesContext);
}
