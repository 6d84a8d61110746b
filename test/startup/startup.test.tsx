import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { Startup } from '@/Startup';

import { createTestServices } from '../support/createTestServices';

async function renderWithFullStorage() {
  const services = await createTestServices({ controls: { Storage: 'full' } });
  render(
    <Startup services={services}>
      <Text>First screen</Text>
    </Startup>,
  );
  await screen.findByRole('heading');
  expect(console.error).toHaveBeenCalledWith('createStores failed', expect.any(Error));
  console.error.mockClear();
  return services;
}

test('a storage failure at launch reports itself', async () => {
  await renderWithFullStorage();

  expect(await screen.findByText('Halftide can’t open its data')).toBeOnTheScreen();
});

test('a retry starts the app once storage works again', async () => {
  const services = await renderWithFullStorage();
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  services.setControl('Storage', 'working');

  await act(async () => fireEvent.press(retryButton));

  expect(await screen.findByText('First screen', {}, { timeout: 30_000 })).toBeOnTheScreen();
});
