export async function loadParkingSamples() {}
