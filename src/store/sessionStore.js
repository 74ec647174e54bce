import * as authApi from '../api/auth';
import { createApiClient } from '../api/client';
import { toAsciiDigits } from '../domain/input';
import { createMutex } from '../domain/mutex';
import { enqueue, findConnection, request } from './connection';
import { useSessionStore } from './currentUser';
import { closeUserData, openUserData } from './lifecycle';

export { usePermission, useSessionStore, useUser } from './currentUser';

let services = null;
let apiClient = null;

// A sign-in must wait until the previous user's cache is cleared.
const runTransition = createMutex();

async function enterSession(user) {
  await closeUserData();
  await openUserData({ user, client: apiClient.bindUser(user.id), services });
  services.crashReporter.setUserId(user.id);
  useSessionStore.setState({ status: 'signedIn', user, hasExpired: false });
}

async function leaveSession({ hasExpired }) {
  useSessionStore.setState({ status: 'signedOut', user: null, hasExpired });
  services.crashReporter.setUserId(null);
  await closeUserData(services.storage);
}

function handleSessionChange(session) {
  if (session) {
    useSessionStore.setState({ user: session.user });
  } else {
    runTransition(() => leaveSession({ hasExpired: true })).catch(error =>
      services.crashReporter.recordError(error),
    );
  }
}

/** Restores the session, the cache and the outbox without the network. */
export function startApp(deviceServices) {
  return runTransition(async () => {
    await closeUserData();
    services = deviceServices;
    apiClient = createApiClient({
      serverUrl: services.serverUrl,
      tokenStorage: services.tokenStorage,
      onSessionChange: handleSessionChange,
    });
    const user = await apiClient.restoreSession();
    await (user ? enterSession(user) : leaveSession({ hasExpired: false }));
  });
}

export function signIn({ identifier, password }) {
  return runTransition(async () => {
    const user = await apiClient.signIn({
      identifier: toAsciiDigits(identifier).trim(),
      password,
    });
    await enterSession(user);
  });
}

/** Works offline. Keeps the outbox for the user's next sign-in. */
export function signOut() {
  return runTransition(async () => {
    try {
      await leaveSession({ hasExpired: false });
    } finally {
      await apiClient.signOut();
    }
  });
}

export async function changePassword({ currentPassword, newPassword }) {
  await authApi.changePassword(request, { currentPassword, newPassword });
}

/** Tells the server the language of the user's mail. Signed out, does nothing. */
export async function saveLanguage(language) {
  if (findConnection()) {
    await enqueue(() => [{ op: 'saveLanguage', payload: { language } }]);
  }
}

export function getTrackingUrl({ trackingToken }, language) {
  return `${services.serverUrl}/track/${trackingToken}?lang=${language}`;
}
