import { act, screen } from '@testing-library/react-native';
import { DRIVER } from '../../../test/factories';
import {
  enterText,
  openRoute,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { endTestSession } from '../../../test/session';

afterEach(endTestSession);

async function openNewEmployeeForm() {
  const session = await renderApp();
  await openRoute('Employees');
  await pressControl('Add employee');
  return session;
}

test('offline, the drivers are listed without their figures', async () => {
  const { network } = await renderApp();
  act(() => network.setConnected(false));

  await openRoute('Employees');

  expect(await screen.findByText(DRIVER.name)).toBeOnTheScreen();
  expect(
    screen.getByText('Connect to see the figures for this period.'),
  ).toBeOnTheScreen();
});

test('offline, the form says why it cannot be saved', async () => {
  const { network } = await openNewEmployeeForm();

  act(() => network.setConnected(false));

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText(/needs an internet connection/)).toBeOnTheScreen();
});

test('a username in Dari letters is refused with the letters that are allowed', async () => {
  await openNewEmployeeForm();

  await enterText('Username', 'احمد');
  await pressControl('Save');

  expect(
    await screen.findByText(/Start with an English letter/),
  ).toBeOnTheScreen();
});
