import abroad from './abroad.json';
import account from './account.json';
import breakdown from './breakdown.json';
import charging from './charging.json';
import common from './common.json';
import fuel from './fuel.json';
import help from './help.json';
import map from './map.json';
import overview from './overview.json';
import parking from './parking.json';
import partners from './partners.json';
import routes from './routes.json';
import traffic from './traffic.json';

export default {
  abroad,
  account,
  breakdown,
  charging,
  common,
  fuel,
  help,
  map,
  overview,
  parking,
  partners,
  routes,
  traffic,
};
