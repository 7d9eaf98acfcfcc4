import { screen, waitFor, within, fireEvent } from '@testing-library/react-native';
import { putLink, shareEntry } from '@hayloft/dev/testing/sharing';
import {
  chooseEntryAction,
  createUser,
  fillField,
  launchApp,
  pressButton,
  pressControl,
  selectEntries,
} from './support/app';

let owner, uma, firstFile, secondFile;

beforeEach(async () => {
  [owner, uma] = await Promise.all([createUser(), createUser('Uma')]);
  firstFile = await owner.createFile('a.txt');
  secondFile = await owner.createFile('b.txt');
});

async function fetchLink() {
  return (await owner.http.get(`/files/${firstFile.id}/link`)).data.link;
}

it('lists the last invitee first under Recent invitees (acceptance check 9)', async () => {
  await shareEntry(owner, firstFile.id, await createUser('Earlier'));
  await launchApp(owner);
  await chooseEntryAction('a.txt', 'Share');
  await fillField('Search people', uma.username);
  await pressControl('checkbox', `Uma, ${uma.username}`);
  await pressButton('Share with Uma');
  await screen.findByRole('button', { name: 'Uma, Viewer' });
  await pressButton('Close');

  await chooseEntryAction('b.txt', 'Share');
  const [first, second] = within(await screen.findByTestId('recent-invitees')).getAllByRole(
    'checkbox',
  );
  expect(first).toHaveAccessibleName('Uma');
  expect(second).toHaveAccessibleName('Earlier');
});

it("changes a person's role on a whole selection", async () => {
  await shareEntry(owner, firstFile.id, uma, 'viewer');
  await shareEntry(owner, secondFile.id, uma, 'commenter');
  await launchApp(owner);
  await selectEntries('a.txt', 'b.txt');
  await pressButton('Share');
  await pressButton('Uma, Mixed');
  await pressButton('Editor');

  await screen.findByRole('button', { name: 'Uma, Editor' });
  for (const { id } of [firstFile, secondFile])
    expect((await uma.getEntry(id)).permission).toBe('editor');
});

it('removes a file from Shared by me when its last person is removed', async () => {
  await shareEntry(owner, firstFile.id, uma);
  await launchApp(owner);
  await pressControl('tab', 'Shared');
  await pressControl('tab', 'Shared by me');
  await chooseEntryAction('a.txt', 'Share');
  await pressButton('Uma, Viewer');
  await pressButton('Remove access');
  await pressButton('Close');
  expect(await screen.findByText("You haven't shared anything")).toBeOnTheScreen();
});

it('does not offer Share on a file under Shared with me', async () => {
  await shareEntry(owner, firstFile.id, uma, 'editor');
  await launchApp(uma);
  await pressControl('tab', 'Shared');
  await pressButton('Actions for a.txt');
  await screen.findByRole('button', { name: 'Download' });
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

it('copies the URL of a link that was turned on', async () => {
  const phone = await launchApp(owner);
  await chooseEntryAction('a.txt', 'Share');
  await waitFor(() => {
    const { disabled, enabled } = screen.getByLabelText('Link').props;
    expect(enabled ?? !disabled).toBe(true);
  });
  fireEvent(screen.getByLabelText('Link'), 'valueChange', true);
  await pressButton('Copy link');
  const { url } = await fetchLink();
  expect(phone.platform.clipboard.text).toBe(url);
});

it.each([
  ['/link', "Couldn't check whether the link is on"],
  ['/shares', "Couldn't check who has access."],
])('does not present a file as unshared when %s fails', async (failingPath, expectedText) => {
  const phone = await launchApp(owner);
  const failure = { status: 500, body: { code: 'internal_error', message: 'Request failed' } };
  phone.proxy.setFaults(({ path }) => path.includes(failingPath) && failure);

  await chooseEntryAction('a.txt', 'Share');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('with a link', () => {
  let url, phone;

  beforeEach(async () => {
    url = await putLink(owner, firstFile.id);
    phone = await launchApp(owner);
    await chooseEntryAction('a.txt', 'Share');
  });

  it('sets the expiry to the end of the picked day', async () => {
    await pressButton('Expires');
    await fillField('Date', '2099-08-16');
    await pressButton('Set date');

    await screen.findByText('August 16, 2099');
    expect((await fetchLink()).expiresAt).toContain('2099-08-16T23:59:59.999');
  });

  it('sets a password', async () => {
    await pressButton('Password');
    await fillField('New password', 'barn owl');
    await pressButton('Save');

    await screen.findByText('Anyone with the link and password can view');
    expect((await fetchLink()).hasPassword).toBe(true);
  });

  it('passes the URL to the system share dialog', async () => {
    await pressButton('Send link');

    expect(phone.platform.shareDialog.sharedUrls).toEqual([url]);
  });
});
