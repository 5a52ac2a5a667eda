import type { TestServer } from './server';

export type PostAsPlatform = (path: string, body: object) => Promise<Response>;

/** Returns a function that posts as a system of the wider platform, with a new API key. */
export async function createPlatformClient(
  server: TestServer,
): Promise<PostAsPlatform> {
  const { key } = await server.postControl<{ key: string }>('api-keys');
  return (path, body) =>
    fetch(server.url + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-API-Key': key },
      body: JSON.stringify(body),
    });
}
