import { createId } from '../../src/domain/identifiers';
import { PASSWORD } from '../factories';
import { HttpError } from './database';

/** Rotates refresh tokens. A used one works again only with its attempt id. */
export function createAuth(database) {
  const accessTokens = new Map();
  const refreshTokens = new Map();

  function issueTokens(user) {
    const tokens = { accessToken: createId(), refreshToken: createId() };
    accessTokens.set(tokens.accessToken, user.id);
    refreshTokens.set(tokens.refreshToken, { userId: user.id });
    return { ...tokens, user };
  }

  function logIn({ body }) {
    const user = database
      .list('users')
      .find(({ username }) => username === body.identifier);
    if (!user || body.password !== PASSWORD) {
      throw new HttpError(401, 'invalid_credentials');
    }
    if (!user.active) {
      throw new HttpError(403, 'account_inactive');
    }
    return issueTokens(user);
  }

  function rotateTokens({ body }) {
    const token = refreshTokens.get(body.refreshToken);
    if (!token || (token.attemptId && token.attemptId !== body.attemptId)) {
      throw new HttpError(401, 'invalid_token');
    }
    token.attemptId = body.attemptId;
    return issueTokens(database.get('users', token.userId));
  }

  return {
    publicRoutes: {
      'POST /auth/login': logIn,
      'POST /auth/refresh': rotateTokens,
      'POST /auth/logout': ({ body }) => {
        refreshTokens.delete(body.refreshToken);
      },
    },
    findUser: token => database.get('users', accessTokens.get(token)),
    expireAccessTokens: () => accessTokens.clear(),
    revokeSessions() {
      accessTokens.clear();
      refreshTokens.clear();
    },
  };
}
