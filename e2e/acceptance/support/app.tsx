import { render, screen, userEvent, within } from '@testing-library/react-native';
import { addTestCleanup } from '@hayloft/dev/testing/cleanup';
import { createSignedInPhone, type TestPhone } from '@hayloft/dev/testing/TestPhone';
import { createTestUser, type TestUser } from '@hayloft/dev/testing/TestUser';
import { App } from '@/App';

export const serverUrl = process.env.TEST_SERVER_URL as string;

export function createUser(displayName?: string) {
  return createTestUser({ url: serverUrl }, displayName);
}

export function renderApp(phone: TestPhone) {
  const { unmount } = render(<App dependencies={phone.dependencies} />);
  addTestCleanup(unmount);
}

/** Renders the whole app on a new phone on which `user` is signed in. */
export async function launchApp(user: TestUser) {
  const phone = await createSignedInPhone(user);
  renderApp(phone);
  await screen.findByRole('tab', { name: 'Files' });
  return phone;
}

export async function relaunchApp(phone: TestPhone) {
  screen.unmount();
  await phone.relaunchApp();
  renderApp(phone);
}

/** Waits for an enabled control, and presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function chooseEntryAction(entryName: string, actionLabel: string) {
  await pressButton(`Actions for ${entryName}`);
  await pressButton(actionLabel);
}

export async function selectEntries(firstName: string, ...otherNames: string[]) {
  await userEvent.longPress(await screen.findByRole('button', { name: firstName }), {
    duration: 600,
  });
  for (const name of otherNames) await pressControl('checkbox', name);
}

/** Returns the names in the visible entry list from top to bottom. */
export function getListedNames() {
  const buttons = within(screen.getByTestId('entry-list')).getAllByLabelText(/^Actions for /);
  return buttons
    .sort((left, right) => getItemIndex(left) - getItemIndex(right))
    .map((button) => button.props.accessibilityLabel.replace('Actions for ', ''));
}

/** FlashList recycles its cells, so their order in the tree is not their order on the screen. */
function getItemIndex(element) {
  return element.props.index ?? getItemIndex(element.parent);
}
