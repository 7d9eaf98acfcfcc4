import { screen } from '@testing-library/react-native';
import { readFixture } from '@hayloft/dev/testing/fixtures';
import { transcribeFile } from '@hayloft/dev/testing/jobs';
import { createShortRecording, createSilence } from '@hayloft/dev/testing/recordings';
import { chooseEntryAction, createUser, launchApp, pressButton } from './support/app';

const JOB_TIMEOUT = { timeout: 100_000 };
jest.setTimeout(120_000);

it('transcribes a 2-minute recording, whose text can be copied (acceptance check 6)', async () => {
  const phone = await launchApp(await createUser());
  phone.platform.documentPicker.addFile('meeting.m4a', readFixture('audio/meeting.m4a'));
  await pressButton('Upload');
  await chooseEntryAction('meeting.m4a', 'Transcribe');
  await screen.findByText('Queued');
  await screen.findByText('Done', {}, JOB_TIMEOUT);

  await pressButton('Copy');

  await screen.findByText('Transcript copied');
  expect(phone.platform.clipboard.text).toContain('The electrician came on Tuesday');
});

describe('a recording that was transcribed earlier', () => {
  let user;

  beforeAll(async () => {
    user = await createUser();
    const file = await user.createFile('memo.wav', { content: createShortRecording() });
    await transcribeFile(user, file.id);
  });

  async function openTranscript() {
    const phone = await launchApp(user);
    await chooseEntryAction('memo.wav', 'Transcribe');
    return phone;
  }

  it("shows its transcript and the model's language", async () => {
    await openTranscript();

    await screen.findByText('6 s · English speech model');
    expect(screen.getByText(/kitchen renovation/)).toBeOnTheScreen();
  });

  it('saves its transcript on the phone', async () => {
    const phone = await openTranscript();
    await pressButton('Save as .txt');

    await pressButton('Save on this phone');

    await screen.findByText('Saved to this phone');
    const [{ name, bytes }] = phone.platform.fileExporter.exportedFiles;
    expect(name).toBe('memo.txt');
    expect(Buffer.from(bytes).toString()).toContain('kitchen renovation');
  });

  it('saves its transcript in the same folder', async () => {
    await openTranscript();
    await pressButton('Save as .txt');

    await pressButton('Save next to the recording');

    await pressButton('Back');
    expect(await screen.findByRole('button', { name: 'memo.txt' })).toBeOnTheScreen();
  });
});

it('warns before it transcribes more than 30 minutes', async () => {
  const user = await createUser();
  const file = await user.createFile('lecture.wav', { content: createSilence(31 * 60) });
  await launchApp(user);

  await chooseEntryAction('lecture.wav', 'Transcribe');

  expect(await screen.findByText(/over 30 minutes may fail/)).toBeOnTheScreen();
  expect((await user.http.get(`/files/${file.id}/transcription`)).data.job).toBeNull();
});

it('offers Retry and the hint to split after a failure', async () => {
  const user = await createUser();
  const file = await user.createFile('memo.wav', { content: 'not audio' });
  await transcribeFile(user, file.id);
  await launchApp(user);
  await chooseEntryAction('memo.wav', 'Transcribe');
  await screen.findByText(/This file is damaged.*split it into shorter parts/s);
  await user.replaceContent(file, createSilence(2));

  await pressButton('Retry');

  expect(await screen.findByText('No speech was found', {}, JOB_TIMEOUT)).toBeOnTheScreen();
});
