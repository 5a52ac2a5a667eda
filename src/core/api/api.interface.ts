import type { components, paths } from './schema.generated';

export type Schemas = components['schemas'];
export type ServerConfig = Schemas['ConfigResponse'];
export type User = Schemas['UserResponse'];
export type Role = Schemas['Role'];

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

type PathWith<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object>
    ? Path
    : never;
}[keyof paths];

type RequestBody<Operation> = Operation extends {
  requestBody: { content: infer Content };
}
  ? {
      body: Content extends { 'application/json': infer Body }
        ? Body
        : FormData;
    }
  : { body?: never };

type RequestOptions<Operation> = RequestBody<Operation> &
  (Operation extends { parameters: infer Parameters }
    ? Omit<Parameters, 'header' | 'cookie'>
    : never) &
  TransportOptions;

export interface TransportOptions {
  /** Sends no access token. */
  isAnonymous?: boolean;
  /** Replaces the default timeout. For uploads only. */
  timeoutMs?: number;
  onUploadProgress?(fraction: number): void;
}

type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? Responses[keyof Responses & (200 | 201 | 202 | 204)] extends {
      content: { 'application/json': infer Body };
    }
    ? Body
    : void
  : never;

type ApiCall<Method extends HttpMethod> = <Path extends PathWith<Method>>(
  path: Path,
  ...options: object extends RequestOptions<paths[Path][Method]>
    ? [RequestOptions<paths[Path][Method]>?]
    : [RequestOptions<paths[Path][Method]>]
) => Promise<ResponseBody<paths[Path][Method]>>;

/** Calls typed by the OpenAPI file. Every call rejects with an `ApiError`. */
export type ApiClient = { [Method in HttpMethod]: ApiCall<Method> } & {
  /** Resolves to the response body of `path` as a data URI, for protected images. */
  getDataUri(path: string): Promise<string>;
};
