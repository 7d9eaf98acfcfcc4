import { act, fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import { waitUntil } from '@hayloft/dev/testing/waitUntil';
import { FilesScreen } from '@/screens/FilesScreen';
import { chooseEntryAction, createUser, launchApp, pressButton } from './support/app';

async function launchWithFiles(...names) {
  const user = await createUser();
  for (const name of names) await user.createFile(name, { content: `content of ${name}` });
  return launchApp(user);
}

function findPreview(name) {
  return screen.findByLabelText(`Preview of ${name}`);
}

it('shows a document as a page of the server', async () => {
  await launchWithFiles('notes.txt');

  await pressButton('notes.txt');

  const { uri } = (await findPreview('notes.txt')).props;
  expect((await axios.get(uri)).data).toContain('content of notes.txt');
});

it('opens a file that no list has shown, from its id', async () => {
  const user = await createUser();
  const folder = await user.createFolder('Unopened');
  const file = await user.createFile('notes.txt', { parentId: folder.id });
  await launchApp(user);
  const { navigation } = screen.UNSAFE_getByType(FilesScreen).props;

  act(() => navigation.push('Viewer', { fileId: file.id }));

  expect(await findPreview('notes.txt')).toBeOnTheScreen();
});

it('reports an unreachable server while the phone has a network', async () => {
  const phone = await launchWithFiles('notes.txt');
  await screen.findByRole('button', { name: 'notes.txt' });
  phone.proxy.setFaults(() => 'reset');

  await pressButton('notes.txt');

  expect(await screen.findByText('Server unreachable')).toBeOnTheScreen();
});

it('loads a document when the connection returns', async () => {
  const phone = await launchWithFiles('notes.txt');
  await screen.findByRole('button', { name: 'notes.txt' });
  phone.disconnectNetwork();
  await pressButton('notes.txt');
  await screen.findByText('Not available offline');

  phone.reconnectNetwork();

  expect(await findPreview('notes.txt')).toBeOnTheScreen();
});

it('offers Download for a type with no preview', async () => {
  const { exportedFiles } = (await launchWithFiles('backup.zip')).platform.fileExporter;
  await pressButton('backup.zip');
  await screen.findByText('No preview');

  await pressButton('Download');

  expect(await waitUntil(() => exportedFiles[0])).toMatchObject({
    intent: 'save',
    name: 'backup.zip',
  });
});

it('hands a damaged suite file to another app under its OpenDocument extension', async () => {
  const user = await createUser();
  const file = await user.createFile('Budget.hsheet', { content: 'not a spreadsheet' });
  // While other tests occupy the render queue, the server returns a page and not the refusal.
  await waitUntil(
    async () => (await user.http.get(`/files/${file.id}/preview`)).status === 422,
    60_000,
  );
  const { exportedFiles } = (await launchApp(user)).platform.fileExporter;
  await pressButton('Budget');
  await screen.findByText(/This file is damaged/);

  await pressButton('Open in');

  expect(await waitUntil(() => exportedFiles[0])).toMatchObject({
    intent: 'open',
    name: 'Budget.ods',
  });
});

it('plays an offline video from its copy without a network', async () => {
  const phone = await launchWithFiles('clip.mp4');
  await chooseEntryAction('clip.mp4', 'Make available offline');
  await waitUntil(() => phone.session.offlineIndex.listRecords().some((record) => record.copy));
  phone.disconnectNetwork();

  await pressButton('clip.mp4');

  const { uri } = (await findPreview('clip.mp4')).props;
  expect(await phone.platform.fileSystem.readText(uri)).toBe('content of clip.mp4');
});

describe('photos and videos', () => {
  it('skips the other files of the folder', async () => {
    await launchWithFiles('a.jpg', 'b.txt', 'c.mp4');
    await pressButton('a.jpg');

    await pressButton('Next');

    expect(await findPreview('c.mp4')).toBeOnTheScreen();
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  it('shows the next photo after a deletion', async () => {
    await launchWithFiles('a.jpg', 'b.jpg');
    await pressButton('a.jpg');
    await pressButton('File actions');

    await pressButton('Delete');

    expect(await screen.findByRole('heading', { name: 'b.jpg' })).toBeOnTheScreen();
  });

  it('returns to the folder after the last photo is deleted', async () => {
    await launchWithFiles('a.jpg');
    await pressButton('a.jpg');
    await pressButton('File actions');

    await pressButton('Delete');

    expect(await screen.findByText('This folder is empty')).toBeOnTheScreen();
  });

  it("falls back to the server's JPEG when the phone cannot decode HEIC", async () => {
    await launchWithFiles('a.heic');
    await pressButton('a.heic');

    fireEvent(await findPreview('a.heic'), 'error', { nativeEvent: { error: 'No decoder' } });

    expect((await findPreview('a.heic')).props.source[0].uri).toContain('/jpeg?');
  });
});

describe('audio', () => {
  async function openRecording() {
    const { players } = (await launchWithFiles('talk.mp3')).platform.audioPlayback;
    await pressButton('talk.mp3');
    await screen.findByRole('button', { name: 'Play' });
    act(() => players[0].updateState({ status: 'ready', durationSec: 3700 }));
    return players;
  }

  it('seeks when the user skips forward', async () => {
    const [player] = await openRecording();

    await pressButton('Skip forward 15 seconds');

    expect(player.state).toMatchObject({ isPlaying: true, positionSec: 15 });
    expect(screen.getByText('0:15')).toBeOnTheScreen();
    expect(screen.getByText('1:01:40')).toBeOnTheScreen();
  });

  it('stops when the user leaves', async () => {
    const [player] = await openRecording();

    await pressButton('Back');

    expect(player.isReleased).toBe(true);
  });

  it('streams again on Retry after a failure', async () => {
    const players = await openRecording();
    act(() => players[0].updateState({ status: 'failed' }));

    await pressButton('Retry');

    await screen.findByRole('button', { name: 'Play' });
    expect((await axios.get(players[1].uri)).data).toBe('content of talk.mp3');
  });
});
