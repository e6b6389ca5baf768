export async function importZones() {}
