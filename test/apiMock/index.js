import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';

import { DRIVER, HERAT, KABUL, MANAGER } from '../factories';
import { createAuth } from './auth';
import { BRANCH_ROUTES } from './branchRoutes';
import { createDatabase, HttpError } from './database';
import { SHIPMENT_ROUTES } from './shipmentRoutes';

/** Matches 'POST /shipments/:id/status'. Returns {id} or null. */
function matchRoute(pattern, route) {
  const match = route.match(
    new RegExp(`^${pattern.replace(':id', '([^/]+)')}$`),
  );
  return match && { id: match[1] };
}

function createSocketClass(sockets, auth) {
  return class MockWebSocket {
    constructor(url) {
      this.url = url;
      Promise.resolve().then(() => this.onopen?.());
    }

    send(text) {
      if (auth.findUser(JSON.parse(text).token)) {
        sockets.add(this);
        this.receive('ready');
      } else {
        this.close(4401);
      }
    }

    receive(type) {
      this.onmessage?.({ data: JSON.stringify({ type }) });
    }

    close(code) {
      sockets.delete(this);
      this.onclose?.({ code });
    }
  };
}

/**
 * Serves the API from memory to every axios instance that is created after it.
 * A route is written 'METHOD /path', with ':id' for a path parameter.
 *
 * @param records Initial records by collection, such as {shipments: [...]}.
 */
export function createApiMock(records = {}) {
  const sockets = new Set();
  const database = createDatabase(() =>
    sockets.forEach(socket => socket.receive('changed')),
  );
  const auth = createAuth(database);
  const routes = Object.entries({
    ...auth.publicRoutes,
    ...SHIPMENT_ROUTES,
    ...BRANCH_ROUTES,
  });
  const responsesByKey = new Map();
  const faults = [];
  const requests = [];

  function dispatchRequest(request) {
    if (!request.user && !auth.publicRoutes[request.route]) {
      throw new HttpError(401, 'invalid_token');
    }
    if (responsesByKey.has(request.key)) {
      return responsesByKey.get(request.key);
    }
    const [pattern, handle] =
      routes.find(([candidate]) => matchRoute(candidate, request.route)) ?? [];
    if (!handle) {
      throw new HttpError(404, 'not_found');
    }
    const { id } = matchRoute(pattern, request.route);
    const body = handle({ ...request, database, id });
    if (request.key) {
      responsesByKey.set(request.key, body);
    }
    return body;
  }

  async function handleRequest(config) {
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : {},
      key: config.headers['Idempotency-Key'],
      user: auth.findUser(config.headers.Authorization?.split(' ')[1]),
    };
    requests.push(request);
    const faultIndex = faults.findIndex(({ pattern }) =>
      matchRoute(pattern, request.route),
    );
    const [fault] = faultIndex < 0 ? [] : faults.splice(faultIndex, 1);
    try {
      fault?.beforeHandling?.();
      const body = await dispatchRequest(request);
      await fault?.afterHandling?.();
      return [body === undefined ? 204 : 200, body];
    } catch (error) {
      if (error instanceof HttpError) {
        return [error.status, error.body];
      }
      throw error;
    }
  }

  function throwNetworkError() {
    throw new axios.AxiosError('Network Error', 'ERR_NETWORK');
  }

  const adapter = new MockAdapter(axios);
  adapter.onAny().reply(handleRequest);

  [KABUL, HERAT].forEach(branch => database.put('branches', branch));
  [MANAGER, DRIVER].forEach(user => database.put('users', user));
  Object.entries(records).forEach(([name, list]) =>
    list.forEach(record => database.put(name, record)),
  );

  return {
    requests,
    sockets,
    WebSocket: createSocketClass(sockets, auth),
    get: database.get,
    list: database.list,
    put: database.put,
    update: database.update,
    remove: database.remove,
    expireAccessTokens: auth.expireAccessTokens,
    revokeSessions: auth.revokeSessions,

    listRequests: pattern =>
      requests.filter(({ route }) => matchRoute(pattern, route)),

    /** @param response The body, or a function from the request to the body. */
    stub(pattern, response) {
      routes.unshift([
        pattern,
        typeof response === 'function' ? response : () => response,
      ]);
    },

    /** For a `stub` that fails every request. */
    throwError(status, code) {
      throw new HttpError(status, code);
    },

    failNext(pattern, status, code, details) {
      faults.push({
        pattern,
        beforeHandling() {
          throw new HttpError(status, code, details);
        },
      });
    },

    loseNextRequest(pattern) {
      faults.push({ pattern, beforeHandling: throwNetworkError });
    },

    /** The server commits, and the client sees a network error. */
    loseNextResponse(pattern) {
      faults.push({ pattern, afterHandling: throwNetworkError });
    },

    /** Resolves once the request is handled, to a function that releases its response. */
    delayNextResponse(pattern) {
      return new Promise(resolveHandled => {
        faults.push({
          pattern,
          afterHandling: () => new Promise(resolveHandled),
        });
      });
    },
  };
}
