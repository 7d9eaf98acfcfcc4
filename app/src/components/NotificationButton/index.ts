export * from './NotificationButton';
