import { screen, waitFor } from '@testing-library/react-native';
import {
  chooseEntryAction,
  createUser,
  fillField,
  launchApp,
  pressButton,
  selectEntries,
} from './support/app';

it('refuses to move a folder into its own sub-folder (acceptance check 7)', async () => {
  const user = await createUser();
  const folder = await user.createFolder('X');
  await user.createFolder('sub', folder.id);
  await launchApp(user);

  await chooseEntryAction('X', 'Move');
  await pressButton('X');
  await pressButton('sub');
  await pressButton('Move here');

  expect(
    await screen.findByText("A folder can't be moved into itself or one of its sub-folders"),
  ).toBeOnTheScreen();
  expect(await user.listNames()).toEqual(['X']);
});

it('moves a selection into another folder', async () => {
  const user = await createUser();
  const archive = await user.createFolder('Archive');
  await user.createFile('a.txt');
  await user.createFile('b.txt');
  await launchApp(user);

  await selectEntries('a.txt', 'b.txt');
  await pressButton('Move');
  await pressButton('Archive');
  await pressButton('Move here');

  await waitFor(async () => expect(await user.listNames(archive.id)).toEqual(['a.txt', 'b.txt']));
});

it('creates a folder', async () => {
  const user = await createUser();
  await launchApp(user);

  await pressButton('Add');
  await pressButton('New folder');
  await fillField('Name', ' Recipes ');
  await pressButton('Create');

  expect(await screen.findByRole('button', { name: 'Recipes' })).toBeOnTheScreen();
  await waitFor(async () => expect(await user.listNames()).toEqual(['Recipes']));
});

describe('with two files', () => {
  let user;
  let phone;

  beforeEach(async () => {
    user = await createUser();
    await user.createFile('notes.txt', { content: 'Buy oats' });
    await user.createFile('other.txt');
    phone = await launchApp(user);
  });

  async function renameNotes(name) {
    await chooseEntryAction('notes.txt', 'Rename');
    await fillField('Name', name);
    await pressButton('Save');
  }

  it('renames a file', async () => {
    await renameNotes('list.txt');

    await waitFor(async () => expect(await user.listNames()).toEqual(['list.txt', 'other.txt']));
  });

  it.each([
    ['a:b.txt', 'A name can\'t contain / \\ : * ? " < > |'],
    ['OTHER.txt', '“OTHER.txt” already exists in this folder'],
  ])('explains why the name %s is invalid', async (name, expectedMessage) => {
    await renameNotes(name);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('reverts a rename that the server answers with 403', async () => {
    phone.proxy.setFaults(
      ({ method }) =>
        method === 'PATCH' && { status: 403, body: { code: 'forbidden', message: 'Forbidden' } },
    );

    await renameNotes('list.txt');

    expect(await screen.findByText("You don't have permission")).toBeOnTheScreen();
    expect(screen.getByText('notes.txt')).toBeOnTheScreen();
  });

  it('keeps the selection when its action is cancelled', async () => {
    await selectEntries('notes.txt', 'other.txt');
    await pressButton('Move');

    await pressButton('Close');

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  it('ends the selection when its action completes', async () => {
    await selectEntries('notes.txt', 'other.txt');

    await pressButton('Make available offline');

    await waitFor(() => expect(screen.queryByText('2 selected')).toBeNull());
  });

  it('restores a deleted file with Undo', async () => {
    await chooseEntryAction('notes.txt', 'Delete');
    await waitFor(async () => expect(await user.listNames()).toEqual(['other.txt']));

    await pressButton('Undo');

    expect(await screen.findByText('notes.txt')).toBeOnTheScreen();
    await waitFor(async () => expect(await user.listNames()).toEqual(['notes.txt', 'other.txt']));
  });

  it.each([
    ['Download', 'save'],
    ['Open in', 'open'],
  ])('exports the content with %s', async (actionLabel, intent) => {
    await chooseEntryAction('notes.txt', actionLabel);

    const { exportedFiles } = phone.platform.fileExporter;
    await waitFor(() => expect(exportedFiles).toMatchObject([{ intent, name: 'notes.txt' }]));
    expect(Buffer.from(exportedFiles[0].bytes).toString()).toBe('Buy oats');
  });
});
