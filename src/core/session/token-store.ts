import type { SecureStorage } from '../../platform';
import { ApiError, hasErrorStatus } from '../api/api-error';
import type { Schemas } from '../api/api.interface';
import type { SendRequest } from '../api/transport';

export type Tokens = Schemas['TokenPair'] & { userId: string };

export interface TokenStore {
  getTokens(): Promise<Tokens>;
  /** Replaces `rejectedTokens`. Concurrent callers share one refresh request. */
  refreshTokens(rejectedTokens: Tokens): Promise<Tokens>;
  saveTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
}

function buildSignedOutError(): ApiError {
  return new ApiError(401, {
    code: 'invalid_token',
    message: 'The user of this request is not signed in',
  });
}

export function createTokenStore(
  secureStorage: SecureStorage,
  sendRequest: SendRequest,
  onSessionExpired: () => void,
): TokenStore {
  /** Undefined until the keychain has been read. */
  let cachedTokens: Tokens | null | undefined;
  let pendingRefresh: Promise<Tokens> | null = null;

  async function getTokens(): Promise<Tokens> {
    if (cachedTokens === undefined) {
      // A failed read rejects without ending the session: the phone may be locked.
      const text = await secureStorage.read();
      if (cachedTokens === undefined) {
        cachedTokens = JSON.parse(text ?? 'null') as Tokens | null;
      }
    }
    if (cachedTokens === null) {
      onSessionExpired();
      throw buildSignedOutError();
    }
    return cachedTokens;
  }

  async function saveTokens(tokens: Tokens): Promise<void> {
    cachedTokens = tokens;
    await secureStorage.write(JSON.stringify(tokens));
  }

  async function clearTokens(): Promise<void> {
    cachedTokens = null;
    await secureStorage.clear();
  }

  async function requestRefresh(tokens: Tokens): Promise<Tokens> {
    try {
      const pair = (await sendRequest({
        method: 'post',
        url: '/auth/refresh',
        data: { refreshToken: tokens.refreshToken },
      })) as Schemas['TokenPair'];
      if (cachedTokens !== tokens) {
        throw buildSignedOutError();
      }
      const refreshedTokens = { ...pair, userId: tokens.userId };
      await saveTokens(refreshedTokens);
      return refreshedTokens;
    } catch (error) {
      if (hasErrorStatus(error, 401) && cachedTokens === tokens) {
        onSessionExpired();
        await clearTokens();
      }
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  async function refreshTokens(rejectedTokens: Tokens): Promise<Tokens> {
    // A request must never be repeated under the next user's identity.
    if (cachedTokens?.userId !== rejectedTokens.userId) {
      throw buildSignedOutError();
    }
    if (cachedTokens !== rejectedTokens) {
      return cachedTokens;
    }
    pendingRefresh ??= requestRefresh(rejectedTokens);
    return pendingRefresh;
  }

  return { getTokens, refreshTokens, saveTokens, clearTokens };
}
