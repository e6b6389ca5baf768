export async function loadFuelSamples() {}
