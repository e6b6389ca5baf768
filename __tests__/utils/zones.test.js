import { createTranslator } from '../../src/i18n';
import { selectDrawnZones } from '../../src/utils/zones';
import { formatZoneHours } from '../../src/utils/zoneText';
import { DISTRICT_ZONE } from '../support/parkingFixtures';

const { t } = createTranslator('de');

describe('formatZoneHours', () => {
  it.each([
    ['Mo-Fr 08:00-18:00; Sa 08:00-12:00; PH off', 'Mo–Fr 08:00–18:00, Sa 08:00–12:00, außer feiertags'],
    ['Tu,Su 08:00-12:00,13:30-23:00', 'Di, So 08:00–12:00, 13:30–23:00'],
    ['24/7', 'Rund um die Uhr'],
    ['May-Sep Mo-Su 08:00-18:00', null],
  ])('formats %s as %s', (hoursText, expected) => {
    expect(formatZoneHours(t, hoursText)).toBe(expected);
  });
});

describe('selectDrawnZones', () => {
  const bays = Array.from({ length: 300 }, (unused, index) => ({
    id: `bay-${index}`,
    areaSquareMeters: 0,
    polygon: { type: 'LineString', coordinates: [] },
  }));

  it('draws at most 140 shapes', () => {
    expect(selectDrawnZones(bays)).toHaveLength(140);
  });

  it('keeps a district, drawn underneath, however many bays are nearer', () => {
    expect(selectDrawnZones([...bays, DISTRICT_ZONE])[0]).toBe(DISTRICT_ZONE);
  });
});
