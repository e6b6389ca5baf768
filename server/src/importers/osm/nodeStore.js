const INITIAL_CAPACITY = 1024;
const UNITS_PER_DEGREE = 1e7;
const MISSING_COORDINATE = 0x7fffffff;

/**
 * The coordinates of selected nodes in typed arrays, 16 bytes each: a Map cannot hold a country's 25 million.
 * Call `addId` for every node of interest, then `seal`, then `setPoint` with ascending IDs, then `getPoint`.
 */
export class NodeStore {
  #ids = new Float64Array(INITIAL_CAPACITY);
  #idCount = 0;
  #coordinates;
  #cursor = 0;

  addId(id) {
    if (this.#idCount === this.#ids.length) {
      const grownIds = new Float64Array(this.#ids.length * 2);
      grownIds.set(this.#ids);
      this.#ids = grownIds;
    }
    this.#ids[this.#idCount] = id;
    this.#idCount += 1;
  }

  seal() {
    this.#ids = this.#ids.subarray(0, this.#idCount).sort();
    this.#coordinates = new Int32Array(this.#idCount * 2).fill(MISSING_COORDINATE);
  }

  setPoint(id, lng, lat) {
    while (this.#cursor < this.#idCount && this.#ids[this.#cursor] < id) {
      this.#cursor += 1;
    }
    if (this.#ids[this.#cursor] === id) {
      this.#coordinates[this.#cursor * 2] = Math.round(lng * UNITS_PER_DEGREE);
      this.#coordinates[this.#cursor * 2 + 1] = Math.round(lat * UNITS_PER_DEGREE);
    }
  }

  /** Returns `[lng, lat]`, or null for a node that the extract does not contain. */
  getPoint(id) {
    const offset = this.#findFirstIndex(id) * 2;
    if (this.#coordinates[offset] === MISSING_COORDINATE) {
      return null;
    }
    return [this.#coordinates[offset] / UNITS_PER_DEGREE, this.#coordinates[offset + 1] / UNITS_PER_DEGREE];
  }

  #findFirstIndex(id) {
    let low = 0;
    let high = this.#idCount;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.#ids[middle] < id) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }
}
