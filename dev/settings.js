const query = new URLSearchParams(window.location.search);

/** `?server=` overrides the address that `npm run dev` passes; each test worker has its own API. */
export const SERVER_URL =
  query.get('server') ?? import.meta.env.VITE_SERVER_URL;

/** `?phone=2` keeps a second tab's storage apart, as another phone's would be. */
export const STORAGE_NAME = `karwan-phone-${query.get('phone') ?? 1}`;
