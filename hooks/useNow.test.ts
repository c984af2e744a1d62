import { act, renderHook } from '@testing-library/react-native';
import { formatDateTime } from '@tukki/transit';

import { parseEventTime } from '@/packages/transit/src/testing/fixtures';
import { serverClock } from '@/services/api/serverClock';
import { advanceTime, setAppActive, setUpTestPhone } from '@/testing/testPhone';

import { useNow } from './useNow';

setUpTestPhone();

it("ticks as the server's minute changes", async () => {
  serverClock.setState({ offsetMs: -1300 });
  const { result } = renderHook(useNow);

  await advanceTime(1300);

  expect(formatDateTime(result.current)).toBe('2026-11-03T10:00:00.000Z');
});

it('follows a corrected offset at once', () => {
  const { result } = renderHook(useNow);

  act(() => serverClock.setState({ offsetMs: -240_000 }));

  expect(formatDateTime(result.current)).toBe('2026-11-03T09:56:00.000Z');
});

it('is current on return from the background, where timers do not run', async () => {
  const { result } = renderHook(useNow);
  await setAppActive(false);
  jest.setSystemTime(parseEventTime('11:30'));

  await setAppActive(true);

  expect(formatDateTime(result.current)).toBe('2026-11-03T11:30:00.000Z');
});
