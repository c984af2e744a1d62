import AsyncStorage from '@react-native-async-storage/async-storage';

import { runWithFullDisk } from '@/testing/storage';
import { advanceTime, setUpTestPhone } from '@/testing/testPhone';

import { createPersistedStore } from './createPersistedStore';
import { useToastStore } from './toastStore';

const phone = setUpTestPhone();
const useCounterStore = createPersistedStore({
  name: 'counter',
  version: 2,
  scope: 'device',
  initialState: { count: 0 },
});

it('stores the state with its version', async () => {
  useCounterStore.setState({ count: 1 });

  expect(await AsyncStorage.getItem('tukki.counter')).toBe('{"version":2,"value":{"count":1}}');
});

it('restores the state after a restart', async () => {
  useCounterStore.setState({ count: 1 });

  await phone.restart();

  expect(useCounterStore.getState()).toEqual({ count: 1 });
});

it.each([
  ['another version', '{"version":1,"value":{"count":7}}'],
  ['truncated JSON', '{"version":2,"val'],
  ['null', 'null'],
])('starts from the initial state when the storage holds %s', async (_, text) => {
  await AsyncStorage.setItem('tukki.counter', text);

  await phone.restart();

  expect(useCounterStore.getState()).toEqual({ count: 0 });
});

it('tells the rider when a change cannot be saved', async () => {
  await runWithFullDisk(async () => {
    useCounterStore.setState({ count: 1 });
    await advanceTime();
  });

  expect(useToastStore.getState().toast?.message).toBe(
    'Couldn’t save on this phone. Free up some storage.',
  );
});
