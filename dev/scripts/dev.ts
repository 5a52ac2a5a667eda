import concurrently from 'concurrently';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

const {
  API_PORT = '8000',
  METRO_PORT = '8081',
  PREVIEW_PORT = '5173',
} = process.env;
const python = resolve('server/.venv/bin/python');
const serverUrl = `http://127.0.0.1:${API_PORT}`;
const env = { PYTHONPATH: resolve('dev/server'), PYTHONUNBUFFERED: '1' };

if (!existsSync(python)) {
  console.error('server/.venv is missing. Run: poetry -C server install');
  process.exit(1);
}

console.log(`Preview  http://127.0.0.1:${PREVIEW_PORT}`);
console.log(`Server   ${serverUrl}`);
console.log(`Metro    http://127.0.0.1:${METRO_PORT}\n`);

concurrently(
  [
    {
      name: 'server',
      command: `"${python}" -m dev_server --port ${API_PORT}`,
      env,
    },
    {
      name: 'fleet',
      command: `"${python}" -m dev_server.simulator --url ${serverUrl}`,
      env,
    },
    {
      name: 'preview',
      command: 'vite --config dev/preview/vite.config.mts --clearScreen false',
    },
    {
      name: 'metro',
      command: `react-native start --host 127.0.0.1 --port ${METRO_PORT} --no-interactive`,
    },
  ],
  { prefixColors: 'auto', killOthersOn: ['failure'] },
).result.catch(() => {
  process.exitCode = 1;
});
