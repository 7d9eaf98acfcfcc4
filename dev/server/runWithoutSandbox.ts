import type { Sandbox } from '@hayloft/server/programs/sandbox';

/** Runs LibreOffice directly, on a development computer where bubblewrap cannot run. */
export const runWithoutSandbox: Sandbox = (command) => command;
