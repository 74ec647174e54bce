import axios from 'axios';

import { REQUEST_TIMEOUT_MS } from '../config/network';
import { AppError } from '../domain/errors';
import { createId } from '../domain/identifiers';
import * as authApi from './auth';
import { normalizeError } from './errors';

/**
 * Owns the session, {accessToken, refreshToken, attemptId?, user}, and sends
 * every request of the app.
 *
 * @param options.onSessionChange Receives the renewed session, or null when the
 * server refuses to renew it.
 */
export function createApiClient({ serverUrl, tokenStorage, onSessionChange }) {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
  });
  let session = null;
  let pendingRefresh = null;

  async function send(config) {
    try {
      return (await http.request(config)).data;
    } catch (error) {
      throw axios.isAxiosError(error) ? normalizeError(error) : error;
    }
  }

  async function saveSession(nextSession) {
    session = nextSession;
    try {
      await (session ? tokenStorage.save(session) : tokenStorage.clear());
    } catch (cause) {
      throw new AppError('storage_full', { cause });
    }
  }

  async function refreshSession() {
    // The id is saved first, so that a retry after a lost response, even after
    // a restart, is not taken for the reuse of a stolen token.
    const { refreshToken, attemptId = createId() } = session;
    await saveSession({ ...session, attemptId });

    let nextSession = null;
    try {
      nextSession = await authApi.refreshTokens(send, {
        refreshToken,
        attemptId,
      });
    } catch (error) {
      if (error.code !== 'invalid_token' && error.code !== 'account_inactive') {
        throw error.status ? new AppError('service_unavailable') : error;
      }
    }
    if (session?.refreshToken === refreshToken) {
      // The session in memory changes even when the keychain fails.
      await saveSession(nextSession).finally(() =>
        onSessionChange?.(nextSession),
      );
    }
  }

  /** Refreshes once for all callers that found `expiredToken` rejected. */
  async function renewAccessToken(expiredToken) {
    if (session?.accessToken !== expiredToken) {
      return;
    }
    pendingRefresh ??= refreshSession().finally(() => {
      pendingRefresh = null;
    });
    await pendingRefresh;
  }

  /**
   * Returns a client that works only while `userId` is signed in, so no request
   * leaves with another user's token and no late response reaches another user.
   */
  function bindUser(userId) {
    function getAccessToken() {
      if (session?.user.id !== userId) {
        throw new AppError('invalid_token');
      }
      return session.accessToken;
    }

    async function sendWithToken(config, token) {
      const data = await send({
        ...config,
        headers: { ...config.headers, Authorization: `Bearer ${token}` },
      });
      getAccessToken();
      return data;
    }

    async function request(config) {
      const token = getAccessToken();
      try {
        return await sendWithToken(config, token);
      } catch (error) {
        if (error.status !== 401) {
          throw error;
        }
        await renewAccessToken(token);
        return sendWithToken(config, getAccessToken());
      }
    }

    return { serverUrl, request, getAccessToken, renewAccessToken };
  }

  return {
    bindUser,

    /** Reads the saved session without the network. Returns its user or null. */
    async restoreSession() {
      session = await tokenStorage.load();
      return session?.user ?? null;
    },

    async signIn(credentials) {
      const nextSession = await authApi.logIn(send, credentials);
      if (nextSession.user.role === 'driver') {
        throw new AppError('driver_role');
      }
      await saveSession(nextSession);
      return nextSession.user;
    },

    async signOut() {
      const refreshToken = session?.refreshToken;
      await saveSession(null);
      if (refreshToken) {
        // Offline, the forgotten token is left to expire.
        authApi.logOut(send, { refreshToken }).catch(() => {});
      }
    },

    updateSession(changes) {
      return saveSession(session && { ...session, ...changes });
    },
  };
}

/** Returns a `request` whose writes have one effect however often they repeat. */
export function withIdempotencyKey(request, key) {
  return config =>
    request({
      ...config,
      headers: { ...config.headers, 'Idempotency-Key': key },
    });
}
