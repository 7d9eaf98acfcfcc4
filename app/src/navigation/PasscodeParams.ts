export interface PasscodeParams {
  action: 'turnOn' | 'change' | 'turnOff';
}
