export async function importFuelPrices() {}
