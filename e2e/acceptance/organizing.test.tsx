import {
  createTestLabel,
  createTestTeamFolder,
  listAllNames,
  listTestLabels,
} from '@hayloft/dev/testing/organization';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  chooseEntryAction,
  createUser,
  fillField,
  getListedNames,
  launchApp,
  pressButton,
  pressControl,
  selectEntries,
} from './support/app';

let user, folder, file;

beforeEach(async () => {
  user = await createUser('Robin');
  folder = await user.createFolder('Taxes');
  file = await user.createFile('Reçu.bin', { parentId: folder.id, content: 'first' });
});

function waitForNames(expectedNames) {
  return waitFor(() => expect(getListedNames()).toEqual(expectedNames));
}

describe('labels', () => {
  it('removes a deleted label from its three files (acceptance check 8)', async () => {
    const files = await Promise.all(
      ['a.bin', 'b.bin', 'c.bin'].map((name) => user.createFile(name)),
    );
    await createTestLabel(user, 'Urgent', files);
    await launchApp(user);
    await waitFor(() => expect(screen.getAllByText('Urgent').length).toBe(3));

    await pressControl('tab', 'Labels');
    await chooseEntryAction('Urgent', 'Delete label');
    await pressButton('Delete');
    await pressControl('tab', 'My Files');

    await waitForNames(['Taxes', 'a.bin', 'b.bin', 'c.bin']);
    expect(screen.queryByText('Urgent')).toBeNull();
    await waitFor(async () => expect(await listTestLabels(user)).toEqual([]));
  });

  it('creates a label for a selection', async () => {
    await user.createFile('a.bin');
    await launchApp(user);
    await selectEntries('Taxes', 'a.bin');
    await pressButton('Label');

    await pressButton('Create a label');
    await fillField('Name', 'Home');
    await fillField('Custom color', '0af');
    await pressButton('Create label');
    await pressButton('Save');

    await waitFor(async () =>
      expect(await listTestLabels(user)).toMatchObject([
        { name: 'Home', color: '#00AAFF', entryCount: 2 },
      ]),
    );
  });

  it('keeps a typed label name until the user confirms discarding it', async () => {
    await launchApp(user);
    await pressControl('tab', 'Labels');
    await pressButton('New label');
    await fillField('Name', 'Home');

    await pressButton('Close');
    await pressButton('Cancel');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Home');
  });

  it('saves an edited label', async () => {
    await createTestLabel(user, 'Urgent');
    await launchApp(user);
    await pressControl('tab', 'Labels');
    await chooseEntryAction('Urgent', 'Rename or recolor');

    await fillField('Name', 'Later');
    await pressControl('radio', 'Blue');
    await pressButton('Save');

    await waitFor(async () =>
      expect(await listTestLabels(user)).toMatchObject([{ name: 'Later', color: '#4A96CF' }]),
    );
  });

  it("lists a label's files", async () => {
    await createTestLabel(user, 'Urgent', [file]);
    await launchApp(user);

    await pressControl('tab', 'Labels');
    await pressButton('Urgent');

    await waitForNames(['Reçu.bin']);
  });
});

describe('search', () => {
  async function searchFor(query) {
    await pressButton('Search');
    await fillField('Search files', query);
  }

  it("opens the full listing of a result's never-opened folder", async () => {
    await user.createFile('Other.bin', { parentId: folder.id });
    await launchApp(user);
    await searchFor('RECU');
    await screen.findByText(/^In Taxes/);

    await chooseEntryAction('Reçu.bin', 'Show in folder');

    await waitForNames(['Other.bin', 'Reçu.bin']);
  });

  it.each([
    ['Type', 'Image'],
    ['Label', 'Urgent'],
    ['Modified', 'Last year'],
  ])('shows "No matches" when the %s filter excludes the result', async (filter, option) => {
    await createTestLabel(user, 'Urgent');
    await launchApp(user);
    await searchFor('recu');
    await waitForNames(['Reçu.bin']);

    await pressButton(filter);
    await pressControl('radio', option);

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });

  it('includes the last day of a custom modified range', async () => {
    await user.createFile('Old.bin', { modifiedAt: new Date(2020, 2, 4, 23, 30).toISOString() });
    await launchApp(user);
    await pressButton('Search');
    await pressButton('Modified');

    await pressButton('To');
    await fillField('Date', '2020-03-04');
    await pressButton('Set date');
    await pressButton('Use this range');

    await waitForNames(['Old.bin']);
  });

  it('searches only cached entries offline', async () => {
    const phone = await launchApp(user);
    await waitForNames(['Taxes']);
    act(() => phone.disconnectNetwork());

    await searchFor('e');
    await screen.findByText(/Searching only the files/);

    await waitForNames(['Taxes']);
  });
});

it('groups Recent by day', async () => {
  const otherUser = await createUser();
  const sharedFile = await otherUser.createFile('Shared.bin');
  await otherUser.grantRole(sharedFile.id, user, 'viewer');
  const openedAt = new Date(2020, 2, 4, 12).toISOString();
  await user.http.post('/recent/openings', { openings: [{ fileId: sharedFile.id, openedAt }] });
  await launchApp(user);

  await pressControl('tab', 'Recent');

  await waitForNames(['Reçu.bin', 'Shared.bin']);
  expect(screen.getAllByRole('heading', { name: /^(Today|Wednesday, Mar 4, 2020)$/ })).toHaveLength(
    2,
  );
});

it('adds a file to Recent when it is opened', async () => {
  await launchApp(user);
  await pressButton('Taxes');
  await pressButton('Reçu.bin');
  await screen.findByText('No preview');

  await pressButton('Back');
  await pressControl('tab', 'Recent');

  expect(await screen.findByText(/^Opened at/)).toBeOnTheScreen();
});

describe('team folders', () => {
  it('offers a viewer no upload', async () => {
    const owner = await createUser();
    await owner.grantRole((await createTestTeamFolder(owner)).id, user, 'viewer');
    await launchApp(user);
    await pressControl('tab', 'Team Folders');
    await screen.findByText('Your role: Viewer');

    await pressButton(/^Team of/);

    await screen.findByText('This folder is empty');
    expect(screen.queryByRole('button', { name: /^(Upload|Add)$/ })).toBeNull();
  });

  it('moves a folder into a team folder', async () => {
    const teamFolder = await createTestTeamFolder(user);
    await launchApp(user);
    await chooseEntryAction('Taxes', 'Move');

    await pressControl('radio', 'Team Folders');
    await pressButton(teamFolder.name);
    await pressButton('Move here');

    await waitFor(async () => expect(await user.listNames(teamFolder.id)).toEqual(['Taxes']));
  });
});

it('moves a folder into a folder that is shared with the user', async () => {
  const owner = await createUser();
  const sharedFolder = await owner.createFolder('Accounts');
  await owner.grantRole(sharedFolder.id, user, 'editor');
  await launchApp(user);
  await chooseEntryAction('Taxes', 'Move');

  await pressControl('radio', 'Shared');
  await pressButton('Accounts');
  await pressButton('Move here');

  await waitFor(async () => expect(await owner.listNames(sharedFolder.id)).toEqual(['Taxes']));
});

describe('trash', () => {
  beforeEach(async () => {
    await user.trashEntry(file.id);
    await launchApp(user);
    await pressControl('tab', 'Settings');
    await pressButton('Trash');
    await screen.findByText('30 days left · From Taxes');
  });

  it('restores a file to its folder', async () => {
    await chooseEntryAction('Reçu.bin', 'Restore');

    await screen.findByText('The trash is empty');
    await waitFor(async () => expect(await user.listNames(folder.id)).toEqual(['Reçu.bin']));
  });

  it.each([[['Reçu.bin', 'Delete forever', 'Delete']], [['Empty trash', 'Delete all']]])(
    'purges the file with %j',
    async (buttonNames) => {
      for (const name of buttonNames) await pressButton(name);

      await screen.findByText('The trash is empty');
      expect(await listAllNames(user, '/trash')).toEqual([]);
    },
  );
});

describe('details', () => {
  let phone;

  beforeEach(async () => {
    await user.replaceContent(file, 'second');
    phone = await launchApp(user);
    await pressButton('Taxes');
    await chooseEntryAction('Reçu.bin', 'Details');
    await screen.findByText('My Files › Taxes');
  });

  async function waitForThirdVersion() {
    await waitFor(() => expect(screen.getAllByLabelText(/^Restore version/).length).toBe(2));
  }

  it('downloads an old version', async () => {
    await pressButton(/^Download version of/);

    const { exportedFiles } = phone.platform.fileExporter;
    await waitFor(() => expect(Buffer.from(exportedFiles[0].bytes).toString()).toBe('first'));
  });

  it('restores an old version', async () => {
    await pressButton(/^Restore version of/);
    await pressButton('Restore');

    await waitForThirdVersion();
    expect(String(await user.downloadContent(file.id))).toBe('first');
  });

  it('uploads a new version', async () => {
    phone.platform.documentPicker.addFile('scan.bin', 'third');

    await pressButton('Upload new version');

    await waitForThirdVersion();
    expect(String(await user.downloadContent(file.id))).toBe('third');
  });
});
