import { fireEvent, render, screen } from '@testing-library/react-native';

import { showToast } from '@/stores/toastStore';
import { advanceTime, setUpTestPhone } from '@/testing/testPhone';

import { ToastHost } from './ToastHost';

setUpTestPhone();

it('dismisses a plain message after 6 s', async () => {
  showToast({ message: 'Saved' });
  render(<ToastHost />);

  await advanceTime(6000);

  expect(screen.queryByText('Saved')).toBeNull();
});

it('keeps Retry on screen until it is pressed', async () => {
  const onRetry = jest.fn();
  showToast({ message: 'Failed', onRetry });
  render(<ToastHost />);
  await advanceTime(60_000);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(onRetry).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Failed')).toBeNull();
});
