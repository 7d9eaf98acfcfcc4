import { getPriority } from 'node:os';
import { expect, it, vi } from 'vitest';
import { listPrerequisiteWarnings } from './prerequisites';
import { runProgram } from './runProgram';

const OPTIONS = { timeoutMs: 30_000 };

function createContext(missingPrograms = []) {
  return { config: {}, sandbox: null, missingPrograms, shutdown: new AbortController() };
}

it('passes arguments without a shell', async () => {
  const output = await runProgram(createContext(), ['echo', '$HOME; *'], OPTIONS);

  expect(output.toString()).toBe('$HOME; *\n');
});

it('lowers the priority of the program', async () => {
  const output = await runProgram(
    createContext(),
    ['node', '--print', 'os.getPriority()'],
    OPTIONS,
  );

  expect(Number(output.toString())).toBeGreaterThan(getPriority());
});

it("withholds the server's settings from the program", async () => {
  vi.stubEnv('DATABASE_URL', 'postgres://user:password@host/database');

  const output = await runProgram(createContext(), ['env'], OPTIONS);

  expect(output.toString()).not.toContain('DATABASE_URL');
});

it('reports the exit code and the standard error of a failure', async () => {
  // The message also quotes the command, so the output must differ from the command's text.
  const result = runProgram(createContext(), ['sh', '-c', 'echo $((6 * 7)) >&2; exit 3'], OPTIONS);

  await expect(result).rejects.toMatchObject({
    exitCode: 3,
    message: expect.stringContaining('42'),
  });
});

it('kills the program after its timeout', async () => {
  const result = runProgram(createContext(), ['sleep', '600'], { timeoutMs: 50 });

  await expect(result).rejects.toMatchObject({ code: 'limit_exceeded' });
});

it('kills the program and its children when the server stops', async () => {
  const context = createContext();

  // A surviving `sleep` would keep the output pipe open, and `result` pending.
  const result = runProgram(context, ['sh', '-c', 'sleep 600 & echo started; wait'], {
    timeoutMs: 600_000,
    onOutputLine: async () => context.shutdown.abort(new Error('Stopping')),
  });

  await expect(result).rejects.toThrow('Stopping');
});

it('names the package of a missing program', async () => {
  const result = runProgram(createContext(['pdftotext']), ['pdftotext'], OPTIONS);

  await expect(result).rejects.toThrow("Poppler isn't installed on your server");
});

it('lists each missing prerequisite for the log', () => {
  expect(listPrerequisiteWarnings(createContext(['ffmpeg', 'ffprobe']))).toEqual([
    expect.stringMatching(/^ffmpeg is missing/),
    expect.stringMatching(/^bubblewrap is missing/),
  ]);
});
