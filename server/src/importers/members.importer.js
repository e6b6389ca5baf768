export async function importMembers() {}
