export async function importTrafficFlow() {}
