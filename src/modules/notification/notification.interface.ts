import type { Schemas } from '../../core';

export type AppNotification = Schemas['NotificationResponse'];

/** How the phone announces a new notification. A held one waits until the mode changes. */
export type AlertMode = 'audible' | 'silent' | 'held';
