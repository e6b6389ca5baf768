export async function importPartners() {}
