import { getDistanceMeters } from '../utils/geometry.js';
import { getNameKey } from './searchText.js';

// Pieces of one name belong to one street when they are this close, in degrees (about 1 km and 5 km).
const MAX_GAP_DEGREES = 0.012;
const MAX_GAP_WITHIN_TOWN_DEGREES = 0.06;

function isPartOfStreet(street, { lat, lng, town }) {
  const areTownsKnown = Boolean(town && street.town);
  const gap = areTownsKnown ? MAX_GAP_WITHIN_TOWN_DEGREES : MAX_GAP_DEGREES;
  const isNear =
    lat >= street.south - gap &&
    lat <= street.north + gap &&
    lng >= street.west - gap &&
    lng <= street.east + gap;
  return isNear && (!areTownsKnown || town === street.town);
}

function extendStreet(street, { lat, lng, town, postcode }) {
  street.west = Math.min(street.west, lng);
  street.south = Math.min(street.south, lat);
  street.east = Math.max(street.east, lng);
  street.north = Math.max(street.north, lat);
  street.town ??= town;
  if (postcode && !street.postcodes.includes(postcode)) {
    street.postcodes.push(postcode);
  }
  // The centre of the bounds may lie off the street, so the street is positioned at its piece nearest to it.
  const center = { lat: (street.south + street.north) / 2, lng: (street.west + street.east) / 2 };
  if (getDistanceMeters(center, { lat, lng }) < getDistanceMeters(center, street)) {
    Object.assign(street, { lat, lng });
  }
}

/** Groups the road pieces and addresses of an import into streets, by name, town and proximity. */
export class StreetRegistry {
  streets = [];
  #streetsByNameKey = new Map();

  /** Adds `{ type, name, lat, lng, town?, postcode? }` and returns the ID of its street. */
  addPiece(piece) {
    const nameKey = getNameKey(piece.name);
    if (!this.#streetsByNameKey.has(nameKey)) {
      this.#streetsByNameKey.set(nameKey, []);
    }
    const namesakes = this.#streetsByNameKey.get(nameKey);
    let street = namesakes.findLast(candidate => isPartOfStreet(candidate, piece));
    if (!street) {
      const { type, name, lat, lng, town } = piece;
      const bounds = { west: lng, south: lat, east: lng, north: lat };
      street = { streetId: this.streets.length + 1, type, name, lat, lng, town, postcodes: [], ...bounds };
      namesakes.push(street);
      this.streets.push(street);
    }
    extendStreet(street, piece);
    return street.streetId;
  }
}
