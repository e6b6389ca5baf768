export async function loadTrafficSamples() {}
