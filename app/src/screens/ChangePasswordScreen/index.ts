export * from './ChangePasswordScreen';
