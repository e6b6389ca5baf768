export async function importOsm() {}
