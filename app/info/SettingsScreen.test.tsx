import { fireEvent, screen } from '@testing-library/react-native';

import { toggleFavourite, useFavouritesStore } from '@/stores/favouritesStore';
import { useSessionStore } from '@/stores/sessionStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { renderScreen } from '@/testing/screens';
import { advanceTime, setUpTestPhone } from '@/testing/testPhone';

import { SettingsScreen } from './SettingsScreen';

const phone = setUpTestPhone();

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

it('sets the alert lead time', async () => {
  await renderScreen(phone, SettingsScreen);

  fireEvent.press(screen.getByRole('radio', { name: '10 min' }));

  expect(useSettingsStore.getState().leadMin).toBe(10);
});

it('clears the favourites once confirmed', async () => {
  toggleFavourite('L1');
  await renderScreen(phone, SettingsScreen);

  await pressButton(/^Clear favourites,/);
  fireEvent.press(screen.getByLabelText('Clear favourites'));

  expect(useFavouritesStore.getState().favourites).toEqual([]);
});

it('keeps the session when sign-out is cancelled', async () => {
  await renderScreen(phone, SettingsScreen);

  await pressButton(/^Sign out,/);
  await pressButton('Cancel');

  expect(useSessionStore.getState().session?.accreditationNumber).toBe('AB12CD34');
});
