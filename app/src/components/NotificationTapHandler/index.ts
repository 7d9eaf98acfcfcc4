export * from './NotificationTapHandler';
