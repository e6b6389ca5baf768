import { importSampleFile } from './sampleImport.js';

export async function loadNetworkSamples(context) {
  // Imported here, because laying out the towns takes a second that a start with existing data does not need.
  const { createNetworkFiles } = await import('./network/index.js');
  const { osmFile, gtfsFile } = await createNetworkFiles(context.clock.now());
  await importSampleFile(context, 'osm', { fileName: 'austria.osm.pbf', content: osmFile });
  await importSampleFile(context, 'gtfs', { fileName: 'timetable.zip', content: gtfsFile });
}
