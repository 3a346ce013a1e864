import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { pressControl } from '@test/pressControl';
import { renderYouTab } from '@test/renderYouTab';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

test('the place data is credited', async () => {
  await renderYouTab({ rowName: 'About' });

  expect(screen.getByText(/© OpenStreetMap contributors/)).toBeOnTheScreen();
});

test('the place data can be downloaded', async () => {
  await renderYouTab({ rowName: 'About' });

  await pressControl(/Download place data/);

  expect(openURL).toHaveBeenCalledWith('https://ippuku.test/places.csv');
});
