export * from './PasscodeSettings';
