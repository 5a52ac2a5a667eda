import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

import logins from '../../dev/logins.json';
import { createApiClient } from '../../src/core/api/api-client';
import type { ApiClient } from '../../src/core/api/api.interface';
import { createTransport } from '../../src/core/api/transport';
import { createTokenStore } from '../../src/core/session/token-store';

const REPOSITORY_ROOT = resolve(__dirname, '../..');

export interface TestServer {
  url: string;
  /** Posts to an endpoint under /dev, such as `seed` or `jobs/mark-missed-shifts`. */
  postControl<Result = void>(path: string, body?: object): Promise<Result>;
  /** The app's own typed client, signed in as `staffId`. Defaults to the dispatcher. */
  createClient(staffId?: string): Promise<ApiClient>;
  stopServer(): Promise<void>;
}

async function createClient(url: string, staffId: string): Promise<ApiClient> {
  const sendRequest = createTransport(url, {
    onResponse() {},
    onUnreachable() {},
  });
  const tokenStore = createTokenStore(
    { read: async () => null, write: async () => {}, clear: async () => {} },
    sendRequest,
    () => {},
  );
  const api = createApiClient(sendRequest, tokenStore);
  const { user, ...tokens } = await api.post('/auth/login', {
    body: { staffId, password: logins.password },
    isAnonymous: true,
  });
  await tokenStore.saveTokens({ ...tokens, userId: user.id });
  return api;
}

/** Starts the real server on a free port and a temporary database. */
export async function startServer(): Promise<TestServer> {
  const child = spawn(
    resolve(REPOSITORY_ROOT, 'server/.venv/bin/python'),
    ['-m', 'dev_server', '--temporary', '--port', '0'],
    {
      cwd: resolve(REPOSITORY_ROOT, 'dev/server'),
      stdio: ['ignore', 'inherit', 'pipe'],
    },
  );
  const url = await new Promise<string>((resolveUrl, reject) => {
    child.stderr.on('data', (chunk: Buffer) => {
      const text = chunk.toString();
      const match = /running on (http:\/\/127\.0\.0\.1:\d+)/.exec(text);
      if (match) {
        resolveUrl(match[1] as string);
      } else if (!text.startsWith('INFO')) {
        process.stderr.write(text);
      }
    });
    child.on('exit', code => reject(new Error(`Server exited, code=${code}`)));
  });

  return {
    url,
    createClient: (staffId = logins.dispatcher.staffId) =>
      createClient(url, staffId),
    async postControl(path, body) {
      const response = await fetch(`${url}/dev/${path}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      });
      const text = await response.text();
      if (!response.ok) {
        throw new Error(`path=${path} status=${response.status} body=${text}`);
      }
      return text ? JSON.parse(text) : undefined;
    },
    async stopServer() {
      child.kill();
      await once(child, 'exit');
    },
  };
}
