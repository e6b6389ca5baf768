import { createHistoryTimes, importSamplePrices } from './fuel/prices.js';
import { loadReportSamples } from './fuel/reports.js';
import { createSampleStations, formatFeedEntry } from './fuel/stations.js';
import { importSampleFile } from './sampleImport.js';

export async function loadFuelSamples(context) {
  const stations = createSampleStations();
  const content = JSON.stringify(stations.map(formatFeedEntry));
  await importSampleFile(context, 'fuel-prices', { fileName: 'fuel-feed.json', content });
  await importSamplePrices(context, stations, createHistoryTimes(context.clock.now()));
  await loadReportSamples(context, stations);
}
