import { getInspectionState, vehicleSchema } from '../../src/utils/vehicle';

const PANDA = {
  plate: 'W 1 A',
  make: 'Fiat',
  model: 'Panda',
  fuelType: 'cng',
  year: '',
  inspectionMonth: null,
};

it.each([
  ['2026-12', 'overdue'],
  ['2027-01', 'near'],
  ['2027-03', 'near'],
  ['2027-04', null],
  [null, null],
])('rates inspection month %s as %s on 31 January 2027', (inspectionMonth, expectedState) => {
  expect(getInspectionState({ inspectionMonth }, '2027-01-31')).toBe(expectedState);
});

it.each([
  ['', null],
  [' 2019 ', 2019],
])('reads year %j as %s', (year, expectedYear) => {
  expect(vehicleSchema.validateSync({ ...PANDA, year }).year).toBe(expectedYear);
});

it.each([{ year: '19' }, { year: '2999' }, { year: 'neu' }, { plate: 'W 1234567890K' }, { make: ' ' }])(
  'refuses %j',
  changes => {
    expect(vehicleSchema.isValidSync({ ...PANDA, ...changes })).toBe(false);
  },
);
