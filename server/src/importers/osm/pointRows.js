import { applySourceRows, planSourceRows } from '../records/index.js';

const NON_PUBLIC_ACCESS = ['private', 'no', 'permit', 'residents', 'employees', 'delivery', 'destination'];

export function isOpenToCars(tags) {
  return (
    !NON_PUBLIC_ACCESS.includes(tags.motorcar ?? tags.motor_vehicle) &&
    !NON_PUBLIC_ACCESS.includes(tags.access)
  );
}

/** A positive whole number from a tag value, or null. */
export function parseCountTag(value = '') {
  return /^[1-9]\d{0,4}$/.test(value) ? Number(value) : null;
}

/** The columns that chargers and garages take from an OSM object in the same way. */
export function createCommonColumns({ osmId, lat, lng, tags }) {
  const street = [tags['addr:street'], tags['addr:housenumber']].filter(Boolean).join(' ');
  const town = [tags['addr:postcode'], tags['addr:city']].filter(Boolean).join(' ');
  return {
    id: `osm-${osmId.replace('/', '-')}`,
    lat: Number(lat.toFixed(6)),
    lng: Number(lng.toFixed(6)),
    name: tags.name ?? null,
    operator: tags.operator ?? tags.brand ?? tags.network ?? null,
    address: [street, town].filter(Boolean).join(', ') || null,
    openingHours: tags.opening_hours ?? null,
  };
}

/** Checks the replacement of the source's rows in `table`, and returns the function that writes it. */
export function prepareTableImport(context, { table, rows, options }) {
  const plan = planSourceRows(context, { ...options, table, rows });
  return async () => {
    const counts = Object.entries(await applySourceRows(context, plan));
    return { counts: Object.fromEntries(counts.map(([label, count]) => [`${table} ${label}`, count])) };
  };
}
