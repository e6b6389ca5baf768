const CITY_ROWS = [
  ['Wien', 48.2085, 16.3721, 8500, '1010'],
  ['Graz', 47.0707, 15.4395, 3400, '8010'],
  ['Linz', 48.2985, 14.2905, 3000, '4020'],
  ['Salzburg', 47.8045, 13.0445, 2600, '5020'],
  ['Innsbruck', 47.2654, 11.3978, 2200, '6020'],
  ['Klagenfurt', 46.6247, 14.3075, 2200, '9020'],
  ['St. Pölten', 48.2047, 15.6256, 1700, '3100'],
  ['Wiener Neustadt', 47.8131, 16.2441, 1700, '2700'],
  ['Bregenz', 47.4975, 9.7441, 1200, '6900'],
  ['Klosterneuburg', 48.3052, 16.3202, 1100, '3400'],
  ['Baden', 48.0078, 16.2345, 1300, '2500'],
  ['Krems', 48.4125, 15.6055, 1200, '3500'],
  ['Amstetten', 48.1229, 14.8721, 1200, '3300'],
  ['Mödling', 48.0856, 16.2833, 1200, '2340'],
  ['Stockerau', 48.3861, 16.2106, 1100, '2000'],
  ['Tulln', 48.3285, 16.0565, 1100, '3430'],
  ['Perchtoldsdorf', 48.1194, 16.2661, 1000, '2380'],
  ['Eisenstadt', 47.8457, 16.5233, 1100, '7000'],
  ['Bludenz', 47.1548, 9.8219, 1000, '6700'],
  ['Neusiedl am See', 47.9491, 16.8417, 1000, '7100'],
];

/** The 20 cities with short-stay zones. Sample streets cover about `radiusMeters` around each centre. */
export const SAMPLE_CITIES = CITY_ROWS.map(([name, lat, lng, radiusMeters, postcode]) => ({
  name,
  lat,
  lng,
  radiusMeters,
  postcode,
}));
