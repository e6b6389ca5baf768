import { openAddressIndex } from '../repositories/addressIndex.repository.js';
import { createStreetResourceCache } from '../routing/streets/streetData.js';

/** Returns the connection to the published address index of `context`, or null. Do not hold it across an await. */
export const getAddressIndex = createStreetResourceCache(
  ({ directory }) => openAddressIndex(directory),
  database => database.close(),
);
