export const EUROPEAN_EMERGENCY_NUMBER = '112';

const listServices = (ambulance, police, fire) => [
  { service: 'ambulance', number: ambulance },
  { service: 'police', number: police },
  { service: 'fire', number: fire },
];

const NATIONAL_NUMBERS = {
  AT: listServices('144', '133', '122'),
  CH: listServices('144', '117', '118'),
  CZ: listServices('155', '158', '150'),
  DE: listServices('112', '110', '112'),
  ES: listServices('112', '112', '112'),
  FR: listServices('15', '17', '18'),
  GR: listServices('166', '100', '199'),
  HR: listServices('194', '192', '193'),
  HU: listServices('104', '107', '105'),
  IT: listServices('118', '113', '115'),
  LI: listServices('144', '117', '118'),
  NL: listServices('112', '112', '112'),
  PL: listServices('999', '997', '998'),
  SI: listServices('112', '113', '112'),
  SK: listServices('155', '158', '150'),
};

export const FURTHER_AUSTRIAN_NUMBERS = [
  { service: 'mountainRescue', number: '140' },
  { service: 'onCallDoctor', number: '141' },
  { service: 'healthAdvice', number: '1450' },
  { service: 'deafEmergency', number: '0800 133 133', isSms: true },
];

export const EMERGENCY_COUNTRY_CODES = Object.keys(NATIONAL_NUMBERS);

/** 112, then the numbers of `countryCode` that differ from it. A country that is not listed has only 112. */
export function getEmergencyNumbers(countryCode) {
  const nationalNumbers = NATIONAL_NUMBERS[countryCode] ?? [];
  return [
    { service: 'european', number: EUROPEAN_EMERGENCY_NUMBER },
    ...nationalNumbers.filter(({ number }) => number !== EUROPEAN_EMERGENCY_NUMBER),
  ];
}
