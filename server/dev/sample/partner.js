export async function loadPartnerSamples() {}
