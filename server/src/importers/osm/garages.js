import { createCommonColumns, isOpenToCars, parseCountTag, prepareTableImport } from './pointRows.js';

const GARAGE_TYPES = ['multi-storey', 'underground', 'rooftop'];
const CHARGE_UNITS = { hour: 'h', day: 'Tag', week: 'Woche', month: 'Monat', minutes: 'min' };

function isParkAndRide(tags) {
  return tags.park_ride !== undefined && tags.park_ride !== 'no';
}

/** Most garages with no access, fee or name tag belong to a block of flats. */
function isPublicGarage(tags) {
  const isMarkedPublic = ['yes', 'public', 'permissive'].includes(tags.access) || tags.fee === 'yes';
  const isNamedWithoutRestriction = tags.name !== undefined && tags.access === undefined;
  return isOpenToCars(tags) && (isMarkedPublic || isNamedWithoutRestriction || isParkAndRide(tags));
}

/** Rewrites a `charge` tag such as "2.40 EUR/hour" as "2,40 €/h". */
function formatCharge(charge) {
  return charge
    .replace(/(\d)\.(\d\d?)\b/g, '$1,$2')
    .replaceAll('EUR', '€')
    .replace(/\b(hour|day|week|month|minutes)s?\b/g, (match, unit) => CHARGE_UNITS[unit])
    .replace(/;\s*/g, '; ');
}

function createGarageRow(osmObject) {
  const { tags } = osmObject;
  return {
    ...createCommonColumns(osmObject),
    priceText: tags.charge ? formatCharge(tags.charge) : null,
    spaces: parseCountTag(tags.capacity),
    memberBenefit: null,
    isParkAndRide: isParkAndRide(tags),
  };
}

export const garageHandler = {
  matchesTags: tags =>
    tags.amenity === 'parking' &&
    (GARAGE_TYPES.includes(tags.parking) || isParkAndRide(tags)) &&
    isPublicGarage(tags),
  prepareImport: (context, osmObjects, options) =>
    prepareTableImport(context, { table: 'garages', rows: osmObjects.map(createGarageRow), options }),
};
