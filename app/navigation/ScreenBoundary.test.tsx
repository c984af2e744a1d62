import { fireEvent, render, screen } from '@testing-library/react-native';

import { AppText } from '@/components/ui/AppText';
import { advanceTime, setUpTestPhone } from '@/testing/testPhone';

import { ScreenBoundary } from './ScreenBoundary';

const phone = setUpTestPhone();

let shouldThrow: boolean;

function FailingScreen() {
  if (shouldThrow) throw new Error('render failed');
  return <AppText>Recovered</AppText>;
}

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation();
  shouldThrow = true;
  render(
    <ScreenBoundary hasBackButton>
      <FailingScreen />
    </ScreenBoundary>,
    { wrapper: phone.wrapper },
  );
  await advanceTime();
});
afterEach(() => jest.restoreAllMocks());

it('replaces a screen that throws with a message and a way back', () => {
  expect(screen.getByText('That didn’t work')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

it('renders the screen again on Retry', () => {
  shouldThrow = false;

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
