import { screen, waitFor } from '@testing-library/react-native';
import { changeDevice, enterText, pressControl, renderApp } from '../../support/renderApp';
import { CAFE, GRAZ_SPA, TYRE_SHOP, TYRE_SHOP_DETAIL } from './partnerFixtures';

function renderLayer() {
  return renderApp({
    path: 'map/partners',
    responses: {
      'GET /partners': { items: [CAFE, GRAZ_SPA, TYRE_SHOP] },
      'GET /partners/b1': TYRE_SHOP_DETAIL,
    },
  });
}

function expectListedNames(expectedNames) {
  const listNames = () => screen.queryAllByText(/^(Reifen|Café|Therme) /).map(text => text.props.children);
  return waitFor(() => expect(listNames()).toEqual(expectedNames));
}

it('lists the branches in view, nearest first', async () => {
  await renderLayer();

  await expectListedNames(['Reifen Huber', 'Café Zichorie']);
});

it('filters by category', async () => {
  await renderLayer();

  await pressControl('Food', 'radio');

  await expectListedNames(['Café Zichorie']);
});

it('searches beyond the visible area', async () => {
  await renderLayer();

  await enterText('Partner, discount or town', 'graz');

  await expectListedNames(['Therme Quellgrund']);
});

it('offers all partners again when nothing matches', async () => {
  await renderLayer();
  await enterText('Partner, discount or town', 'zeppelin');

  await pressControl('Show all partners');

  await expectListedNames(['Reifen Huber', 'Café Zichorie']);
});

it('opens a branch from the list', async () => {
  await renderLayer();

  await pressControl(/10 % auf Service/);

  expect(await screen.findByText('Show your membership card when you pay.')).toBeOnTheScreen();
});

it('opens a listed branch without a connection', async () => {
  const { device } = await renderLayer();
  await screen.findByText('Reifen Huber');
  await changeDevice(device, { network: 'offline' });

  await pressControl(/10 % auf Service/);

  expect(await screen.findByText('Show your membership card when you pay.')).toBeOnTheScreen();
});
