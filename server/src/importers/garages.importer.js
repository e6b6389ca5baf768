export async function importGarages() {}
