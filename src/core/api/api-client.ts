import type { AxiosRequestConfig } from 'axios';

import type { TokenStore } from '../session/token-store';
import { hasErrorStatus } from './api-error';
import type { ApiClient, HttpMethod, TransportOptions } from './api.interface';
import type { SendRequest } from './transport';

interface CallOptions extends TransportOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

function readAsDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export function createApiClient(
  sendRequest: SendRequest,
  tokenStore: TokenStore,
): ApiClient {
  async function sendAuthorized(request: AxiosRequestConfig): Promise<unknown> {
    const sendWith = (accessToken: string): Promise<unknown> =>
      sendRequest({
        ...request,
        headers: { Authorization: `Bearer ${accessToken}` },
      });
    const tokens = await tokenStore.getTokens();
    try {
      return await sendWith(tokens.accessToken);
    } catch (error) {
      if (!hasErrorStatus(error, 401)) {
        throw error;
      }
      return sendWith((await tokenStore.refreshTokens(tokens)).accessToken);
    }
  }

  function createCall(method: HttpMethod) {
    return (template: string, options: CallOptions = {}): Promise<unknown> =>
      (options.isAnonymous ? sendRequest : sendAuthorized)({
        method,
        url: template.replace(/\{(\w+)\}/g, (_, name: string) =>
          encodeURIComponent(String(options.path?.[name])),
        ),
        params: options.query,
        data: options.body,
        timeout: options.timeoutMs,
        onUploadProgress:
          options.onUploadProgress &&
          (event => options.onUploadProgress?.(event.progress ?? 0)),
      });
  }

  return {
    get: createCall('get'),
    post: createCall('post'),
    put: createCall('put'),
    patch: createCall('patch'),
    delete: createCall('delete'),
    getDataUri: async url =>
      readAsDataUri(
        (await sendAuthorized({ url, responseType: 'blob' })) as Blob,
      ),
  } as ApiClient;
}
