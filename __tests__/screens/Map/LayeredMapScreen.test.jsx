import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../support/renderApp';

it('switches the layer', async () => {
  await renderApp({ path: 'map' });

  await pressControl('Garages', 'radio');

  expect(screen.getByRole('radio', { name: 'Garages' })).toBeChecked();
});

it('says that the list works when there is no map', async () => {
  await renderApp({ path: 'map', device: { hasMap: false } });

  expect(await screen.findByText('The map is not available. The list still works.')).toBeOnTheScreen();
});
