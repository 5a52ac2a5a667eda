export interface AppConfig {
  /** Origin of the HTTP API and the Socket.IO endpoint, with no trailing slash. */
  serverUrl: string;
}
