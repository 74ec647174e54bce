import { act, screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../test/renderApp';
import { endTestSession } from '../../../test/session';
import { showSheet } from '../../store/overlayStore';

const RENDER_ERROR = new Error('render failed');

function FailingSheet() {
  throw RENDER_ERROR;
}

async function causeRenderError() {
  const session = await renderApp();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  act(() => {
    showSheet(FailingSheet);
  });
  return session;
}

afterEach(async () => {
  jest.restoreAllMocks();
  await endTestSession();
});

test('a render error is sent to the crash reporter', async () => {
  const { services } = await causeRenderError();

  expect(services.crashReporter.recordError).toHaveBeenCalledWith(RENDER_ERROR);
});

test('the recovery screen reopens the Dashboard', async () => {
  await causeRenderError();

  await pressControl('Reopen Karwan');

  expect(await screen.findByText('Needs attention')).toBeOnTheScreen();
});
