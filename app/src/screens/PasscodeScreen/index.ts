export { PasscodeScreen } from './PasscodeScreen';
