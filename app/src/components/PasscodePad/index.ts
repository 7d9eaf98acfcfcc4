export { PasscodePad, type PasscodePadProps } from './PasscodePad';
