export async function loadMemberSamples() {}
