export async function importGtfs() {}
