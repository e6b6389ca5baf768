export async function importChargers() {}
