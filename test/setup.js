import { format } from 'node:util';
import * as fc from 'fast-check';
import { NOW_MS } from './builders';

fc.configureGlobal({ seed: 20270108 });

let consoleMessages = [];

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  consoleMessages = [];
  for (const method of ['warn', 'error']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(() => {
  jest.restoreAllMocks();
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${consoleMessages.join('\n')}`);
  }
});
