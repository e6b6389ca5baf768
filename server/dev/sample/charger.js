export async function loadChargerSamples() {}
