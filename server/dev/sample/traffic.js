import { stringify } from 'csv-stringify/sync';
import { importSampleFile } from './sampleImport.js';
import { createDatexDocument } from './traffic/datexDocument.js';
import { listSampleIncidents } from './traffic/incidents.js';
import { getLocalityName, ROAD_SECTIONS } from './traffic/roadSections.js';

const SECTIONS_PER_CAMERA = 3;

function createFlowCollection(incidents, now) {
  const levelsBySection = new Map(incidents.map(({ section, kind }) => [section, kind.level]));
  const features = ROAD_SECTIONS.map((section, index) => {
    const nextSection = ROAD_SECTIONS[index + 1];
    const isBeforeQueue =
      nextSection?.roadRef === section.roadRef &&
      ['jammed', 'closed'].includes(levelsBySection.get(nextSection));
    const level = levelsBySection.get(section) ?? (isBeforeQueue ? 'slow' : 'free');
    return {
      type: 'Feature',
      properties: { id: section.id, roadRef: section.roadRef, level, measuredAt: now.toISOString() },
      geometry: { type: 'LineString', coordinates: section.coordinates },
    };
  });
  return { type: 'FeatureCollection', features };
}

function listSampleCameras(now) {
  const sections = ROAD_SECTIONS.filter(
    (section, index) => section.isUrban || index % SECTIONS_PER_CAMERA === 0,
  );
  const cameras = sections.map(({ id, roadRef, coordinates }) => {
    const point = coordinates[Math.floor(coordinates.length / 2)];
    return {
      id,
      name: `${roadRef} ${getLocalityName(point)}`,
      lat: point[1],
      lng: point[0],
      // A path, because the port of the dev server varies between runs.
      imageUrl: `/dev/cameras/${id}.jpg`,
      updatedAt: now.toISOString(),
    };
  });
  return cameras.filter((camera, index) => cameras.findIndex(({ name }) => name === camera.name) === index);
}

/** Imports the events and the flow of the current minute. */
export async function importTrafficSnapshot(context) {
  const now = context.clock.now();
  const incidents = listSampleIncidents(now);
  await importSampleFile(context, 'traffic', {
    fileName: 'traffic.xml',
    content: createDatexDocument(incidents, now),
  });
  await importSampleFile(context, 'traffic-flow', {
    fileName: 'traffic-flow.geojson',
    content: JSON.stringify(createFlowCollection(incidents, now)),
  });
}

export async function loadTrafficSamples(context) {
  await importTrafficSnapshot(context);
  await importSampleFile(context, 'cameras', {
    fileName: 'cameras.csv',
    content: stringify(listSampleCameras(context.clock.now()), { header: true }),
  });
}
