const { callApi } = require('./fixtures');

const COMMUTE = {
  name: 'Zur Arbeit',
  from: { lat: 48.19872, lng: 16.40011, label: 'Erdbergstraße, Wien' },
  to: { lat: 48.1858, lng: 16.3128, label: 'Schloss Schönbrunn, Wien' },
  modes: ['car'],
};

const getOverview = () => callApi(`GET /overview?lat=${COMMUTE.from.lat}&lng=${COMMUTE.from.lng}`);

/** Gives `account` one favourite of each type. The route is named "Zur Arbeit". */
async function addFavourites(account) {
  const { fuelStation, garage, charger, partners } = await getOverview();
  const route = await callApi('POST /me/routes', { account, body: COMMUTE });
  const targets = { station: fuelStation, route, garage, charger, partner: partners[0] };
  const added = Object.entries(targets).map(([targetType, { id }]) => ({ targetType, targetId: id }));
  await callApi('PATCH /me/favourites', { account, body: { added, removed: [] } });
}

module.exports = { addFavourites };
