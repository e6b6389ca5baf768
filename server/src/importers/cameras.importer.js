export async function importCameras() {}
