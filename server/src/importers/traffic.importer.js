export async function importTraffic() {}
