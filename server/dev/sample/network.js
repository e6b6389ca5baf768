export async function loadNetworkSamples() {}
