export { NotificationBell } from './components/notification-bell.component';
export { NotificationsOffBanner } from './components/notifications-off-banner.component';
export { useUnreadNotifications } from './hooks/unread.hook';
export type { AlertMode } from './notification.interface';
export { notificationModule } from './notification.module';
export { startAlerts } from './services/alerts.service';
