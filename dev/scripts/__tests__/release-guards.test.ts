import { spawnSync } from 'node:child_process';

import { listDevSources } from '../dev-sources';

/** Runs in a child process, because Metro's config reads the environment when it loads. */
function prepareMetroBuild(serverUrl: string, isDev: boolean) {
  const script = `require('./metro.config').transformer.getTransformOptions([], { dev: ${isDev} })`;
  return spawnSync(process.execPath, ['-e', script], {
    env: { ...process.env, WARDIYA_SERVER_URL: serverUrl },
    encoding: 'utf8',
  });
}

it('refuses a release build with an HTTP server address', () => {
  expect(
    prepareMetroBuild('http://wardiya.example.com', false).stderr,
  ).toContain('requires WARDIYA_SERVER_URL to be an https:// URL');
});

it('accepts a release build with an HTTPS server address', () => {
  expect(prepareMetroBuild('https://wardiya.example.com', false).status).toBe(
    0,
  );
});

it('accepts a debug build with no server address', () => {
  expect(prepareMetroBuild('', true).status).toBe(0);
});

it("lists only the sources in the project's dev directory", () => {
  const sources = [
    '/app/index.js',
    '/app/dev/logins.json',
    '/app/node_modules/library/dev/index.js',
  ];

  expect(listDevSources({ sections: [{ map: { sources } }] }, '/app')).toEqual([
    'dev/logins.json',
  ]);
});
