export { LockScreen } from './LockScreen';
export { PrivacyCover } from './PrivacyCover';
