import { createTranslator } from '../../src/i18n';
import { findPressedZone } from '../../src/utils/zoneHitTest';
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

  it('keeps a district however many bays are nearer', () => {
    expect(selectDrawnZones([...bays, DISTRICT_ZONE])).toContain(DISTRICT_ZONE);
  });

  it('keeps the order of the shapes when their distances change', () => {
    const [first, second] = bays;

    expect(selectDrawnZones([second, first])).toEqual([first, second]);
  });
});

describe('findPressedZone', () => {
  const bay = {
    id: 'bay',
    areaSquareMeters: 0,
    polygon: {
      type: 'LineString',
      coordinates: [
        [16.405, 48.195],
        [16.406, 48.195],
      ],
    },
  };

  it.each([
    ['10 m beside a bay in a district', { lat: 48.19509, lng: 16.4055 }, 'bay'],
    ['100 m beside that bay', { lat: 48.1959, lng: 16.4055 }, 'zone-1'],
    ['outside every zone', { lat: 48.18, lng: 16.4055 }, undefined],
  ])('resolves a press %s', (title, position, expectedId) => {
    expect(findPressedZone([DISTRICT_ZONE, bay], { position, zoom: 16 })?.id).toBe(expectedId);
  });
});
