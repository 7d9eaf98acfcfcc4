import { setMaxListeners } from 'node:events';
import { configure } from '@testing-library/react-native';
import { runTestCleanups } from '../cleanup';

configure({ asyncUtilTimeout: 20_000 });

// React captures a stack for every element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;

// The preset wraps Date.now in a mock that records each call, and React calls it for every component.
performance.now = Date.now;

function suppressConsoleMessage(level, text) {
  const writeLog = console[level];
  console[level] = (...logArguments) => {
    if (!String(logArguments[0]).includes(text)) writeLog(...logArguments);
  };
}

// Responses of the real server update the stores at any time, and so outside act().
suppressConsoleMessage('error', 'not wrapped in act');
// The test renderer has no native node handles for the bottom sheet to find.
suppressConsoleMessage('warn', 'scrollable node handle');

// Each request in flight listens to its session's abort signal.
setMaxListeners(200);

afterEach(runTestCleanups);
