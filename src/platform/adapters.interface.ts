import type { Coordinate, MapAdapter } from './map.interface';

export type Unsubscribe = () => void;
export type Language = 'en' | 'ar';

export interface LocationFix extends Coordinate {
  /** Epoch milliseconds on the phone's clock. */
  timestampMs: number;
  accuracyM: number;
  heading: number | null;
  speedMps: number | null;
}

export interface LocationAdapter {
  /** Starts background tracking. Android shows `notice` while its foreground service runs. */
  startTracking(notice: { title: string; text: string }): Promise<void>;
  stopTracking(): Promise<void>;
  onFix(listener: (fix: LocationFix) => void): Unsubscribe;
  /** Rejects when no fix is available. */
  getCurrentFix(): Promise<LocationFix>;
}

/** One secret in the device keystore. */
export interface SecureStorage {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  removeMany(keys: string[]): Promise<void>;
}

export type PermissionName = 'location' | 'notifications';
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionsAdapter {
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

/** A remote push carries the name and payload of the matching Socket.IO event. */
export interface PushMessage {
  event: string;
  payload: unknown;
}

export interface PushGateway {
  register(token: string): Promise<void>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  permission(): Promise<PermissionStatus>;
}

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** Showing the same id again replaces the notification. */
  id: string;
  /** The Android channel. `name` is user-visible. */
  channel: { id: string; name: string };
  title: string;
  body: string;
  /** No sound and no heads-up display. */
  isSilent: boolean;
  data: NotificationData;
}

export interface NotificationsAdapter {
  show(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  onPress(listener: (data: NotificationData) => void): Unsubscribe;
  /** The data of the notification that launched the app, returned once. */
  getLaunchData(): Promise<NotificationData | null>;
}

export interface NetworkAdapter {
  /** Also calls `listener` with the current state after subscribing. */
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface PickedFile {
  name: string;
  /** A URI that `Image` can display. */
  uri: string;
  sizeBytes: number | null;
  appendTo(formData: FormData, fieldName: string): void;
}

/** Each method resolves to null when the user cancels. */
export interface FilePickerAdapter {
  pickImage(): Promise<PickedFile | null>;
  pickZipFile(): Promise<PickedFile | null>;
}

/** Every native capability that the app uses. */
export interface PlatformAdapters {
  map: MapAdapter;
  location: LocationAdapter;
  secureStorage: SecureStorage;
  storage: KeyValueStorage;
  permissions: PermissionsAdapter;
  push: PushGateway;
  notifications: NotificationsAdapter;
  network: NetworkAdapter;
  filePicker: FilePickerAdapter;
  brightness: { raise(): Promise<void>; restore(): Promise<void> };
  keepAwake: { activate(): void; deactivate(): void };
  speech: {
    /** Queues `text` behind any utterance in progress. */
    speak(text: string, language: Language): Promise<void>;
    stop(): Promise<void>;
  };
  haptics: { trigger(type: 'selection' | 'success' | 'warning'): void };
  device: { appVersion: string; language: Language };
  layoutDirection: {
    /** Restarts the app when `direction` differs from the current native direction. */
    apply(direction: 'ltr' | 'rtl'): void;
  };
}
