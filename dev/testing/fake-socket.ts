/** Stands in for socket.io-client. A socket stays down until a test calls `acceptConnection`. */

type Listener = (...args: unknown[]) => void;

interface SocketOptions {
  auth(sendAuth: (auth: { token?: string }) => void): void;
}

export class FakeSocket {
  active = true;
  connected = false;
  /** What the app has emitted. */
  sentEvents: { name: string; payload: unknown }[] = [];
  private listeners: [string, Listener][] = [];

  constructor(private options: SocketOptions) {}

  on(name: string, listener: Listener): void {
    this.listeners.push([name, listener]);
  }

  onAny(listener: Listener): void {
    this.on('*', listener);
  }

  emit(name: string, payload: unknown): void {
    this.sentEvents.push({ name, payload });
  }

  connect(): this {
    this.active = true;
    return this;
  }

  disconnect(): this {
    return Object.assign(this, { active: false, connected: false });
  }

  readHandshakeToken(): Promise<string | undefined> {
    return new Promise(resolve =>
      this.options.auth(auth => resolve(auth.token)),
    );
  }

  acceptConnection(): void {
    this.connected = true;
    this.callListeners('connect');
  }

  refuseConnection(): void {
    this.disconnect();
    this.callListeners('connect_error');
  }

  deliverEvent(name: string, payload: unknown): void {
    this.callListeners('*', name, payload);
  }

  private callListeners(name: string, ...args: unknown[]): void {
    this.listeners
      .filter(([listenerName]) => listenerName === name)
      .forEach(([, listener]) => listener(...args));
  }
}

let latestSocket: FakeSocket;

export function io(_: string, options: SocketOptions): FakeSocket {
  latestSocket = new FakeSocket(options);
  return latestSocket;
}

export function getLatestSocket(): FakeSocket {
  return latestSocket;
}
