import { screen } from '@testing-library/react-native';
import { MANAGER, PASSWORD } from '../../../test/factories';
import { enterText, pressControl, renderApp } from '../../../test/renderApp';
import { endTestSession } from '../../../test/session';

afterEach(endTestSession);

async function submitSignIn(password = PASSWORD) {
  await enterText('Phone or username', MANAGER.username);
  await enterText('Password', password);
  await pressControl('Sign in');
}

test('a correct password opens the Dashboard', async () => {
  await renderApp({ isSignedIn: false });

  await submitSignIn();

  expect(await screen.findByText('Needs attention')).toBeOnTheScreen();
});

test('an empty password is reported under its field', async () => {
  await renderApp({ isSignedIn: false });

  await submitSignIn('');

  expect(await screen.findByText('This is required')).toBeOnTheScreen();
});

test.each([
  [401, 'invalid_credentials', /password is wrong/],
  [403, 'account_inactive', /account is inactive/],
  [429, 'rate_limited', /Too many attempts/],
])('a %i %s has its own message', async (status, code, message) => {
  const { api } = await renderApp({ isSignedIn: false });
  api.failNext('POST /auth/login', status, code);

  await submitSignIn();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
