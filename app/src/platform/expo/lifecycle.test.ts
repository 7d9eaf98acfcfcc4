import { AppState } from 'react-native';
import { lifecycle } from './lifecycle';

it.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('reports app state %s as %s', (appState, expectedState) => {
  AppState.currentState = appState;
  expect(lifecycle.getState()).toBe(expectedState);
});
