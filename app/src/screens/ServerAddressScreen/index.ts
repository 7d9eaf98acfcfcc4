export * from './ServerAddressScreen';
