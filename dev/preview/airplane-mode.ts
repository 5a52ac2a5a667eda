/** Cuts the app off from the server while the page itself can still reload. */

const STORAGE_KEY = 'preview/airplane-mode';

const openSockets = new Set<WebSocket>();

export function isAirplaneModeOn(): boolean {
  return localStorage.getItem(STORAGE_KEY) === 'true';
}

export function setAirplaneMode(isOn: boolean): void {
  localStorage.setItem(STORAGE_KEY, String(isOn));
  if (isOn) {
    openSockets.forEach(socket => socket.close());
    openSockets.clear();
  }
}

export function installAirplaneMode(): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    override send(body?: XMLHttpRequestBodyInit | null): void {
      if (isAirplaneModeOn()) {
        setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
      } else {
        super.send(body);
      }
    }
  };
  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      const isAppSocket = String(url).includes('/socket.io/');
      if (isAppSocket && isAirplaneModeOn()) {
        throw new Error('Airplane mode is on');
      }
      super(url, protocols);
      if (isAppSocket) {
        openSockets.add(this);
      }
    }
  };
}
