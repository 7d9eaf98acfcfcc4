import { getFixturePath, readFixture } from '@hayloft/dev/testing/fixtures';
import { transcribeFile, waitForJob } from '@hayloft/dev/testing/jobs';
import {
  computeWordErrorRate,
  createShortRecording,
  createSilence,
} from '@hayloft/dev/testing/recordings';
import { setUpTestServer } from '@hayloft/dev/testing/setUpTestServer';
import { createTestUser } from '@hayloft/dev/testing/TestUser';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import { beforeAll, describe, expect, it } from 'vitest';

const server = await setUpTestServer({ jobQueues: ['transcription'] });
const user = await createTestUser(server);

async function uploadAndTranscribe(name, content) {
  return transcribeFile(user, (await user.createFile(name, { content })).id);
}

describe('the 2-minute sample', () => {
  let queuedJob;
  let runningJob;
  let doneJob;

  beforeAll(async () => {
    const file = await user.createFile('meeting.m4a', {
      content: readFixture('audio/meeting.m4a'),
    });
    queuedJob = (await user.http.post('/transcribe', { fileId: file.id })).data;
    runningJob = await waitUntil(async () => {
      const { data } = await user.http.get(`/jobs/${queuedJob.id}`);
      return data.progress > 0 && data;
    }, 60_000);
    doneJob = await waitForJob(user, queuedJob);
  }, 180_000);

  it('starts as a queued job with the duration', () => {
    expect(queuedJob).toMatchObject({ status: 'queued', durationSec: 120, text: null });
  });

  it('reports progress while it runs', () => {
    expect(runningJob.status).toBe('running');
    expect(runningJob.progress).toBeLessThan(1);
  });

  it('has under 5% word errors', () => {
    const expectedText = readFixture('audio/meeting.txt').toString();

    expect(computeWordErrorRate(expectedText, doneJob.text)).toBeLessThan(0.05);
  });

  it("stays available from the file, with the model's language", async () => {
    const { data } = await user.http.get(`/files/${doneJob.audioFileId}/transcription`);

    expect(data).toEqual({ durationSec: 120, language: 'English', job: doneJob });
  });

  it('is visible to a viewer of the file', async () => {
    const invitee = await createTestUser(server);
    await user.grantRole(doneJob.audioFileId, invitee, 'viewer');

    expect((await invitee.http.get(`/jobs/${doneJob.id}`)).data).toEqual(doneJob);
  });

  it('is hidden from other users', async () => {
    const { http } = await createTestUser(server);

    expect((await http.get(`/jobs/${doneJob.id}`)).status).toBe(404);
  });
});

it('finds no text in silence', async () => {
  expect(await uploadAndTranscribe('silence.wav', createSilence(5))).toMatchObject({
    status: 'done',
    text: '',
  });
});

it.each([
  ['random bytes', readFixture('invalid/random.docx')],
  [
    'a playlist of another file',
    `#EXTM3U\n#EXT-X-TARGETDURATION:120\n#EXTINF:120,\n${getFixturePath('audio/meeting.m4a')}\n#EXT-X-ENDLIST\n`,
  ],
])('stores the error for %s', async (_description, content) => {
  expect(await uploadAndTranscribe('memo.m4a', content)).toMatchObject({
    status: 'failed',
    error: "This file is damaged, or isn't a recording",
  });
});

describe('a job that ran without a speech model', () => {
  let failedJob;

  beforeAll(async () => {
    const { config } = server.context;
    const { speechModelDirectory } = config;
    config.speechModelDirectory = config.dataDirectory;
    failedJob = await uploadAndTranscribe('memo.wav', createShortRecording());
    config.speechModelDirectory = speechModelDirectory;
  });

  it('names the cause', () => {
    expect(failedJob.error).toContain('no speech model');
  });

  it('succeeds on a retry once the model is installed', async () => {
    const retriedJob = await transcribeFile(user, failedJob.audioFileId);

    expect(retriedJob.text).toContain('kitchen renovation');
  });
});

it('does not show the job of a replaced version', async () => {
  const job = await uploadAndTranscribe('memo.wav', '');
  await user.replaceContent(await user.getEntry(job.audioFileId), createSilence(5));

  const { data } = await user.http.get(`/files/${job.audioFileId}/transcription`);

  expect(data).toMatchObject({ durationSec: 5, job: null });
});

it.each(['clip.mp4', 'notes.txt'])('refuses %s', async (name) => {
  const file = await user.createFile(name);

  const { data } = await user.http.post('/transcribe', { fileId: file.id });

  expect(data.message).toBe('Only audio files can be transcribed');
});
