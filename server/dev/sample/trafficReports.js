import { changeTrafficReportStatus } from '../../src/services/trafficModeration.service.js';
import { createTrafficReport } from '../../src/services/trafficReport.service.js';
import { renderStill } from '../cameraStill/still.js';
import { createPastContext, getTestUser } from './history.js';

const MODERATION_DELAY_MINUTES = 10;
const REPORTS = [
  {
    role: 'travelMember',
    ageMinutes: 12,
    hasPhoto: true,
    fields: {
      type: 'jam',
      lat: 48.1905,
      lng: 16.4142,
      text: 'Auf der Tangente steht alles, kein Grund zu sehen.',
    },
  },
  {
    role: 'reporter',
    ageMinutes: 95,
    fields: { type: 'signage', lat: 48.3069, lng: 14.2858, text: 'Das Vorrangschild ist verdreht.' },
  },
  {
    role: 'member',
    ageMinutes: 310,
    status: 'received',
    fields: { type: 'damage', lat: 48.2011, lng: 16.3952, text: 'Tiefes Schlagloch vor der Ampel.' },
  },
  {
    role: 'member',
    ageMinutes: 4100,
    status: 'closed',
    fields: { type: 'other', lat: 47.0707, lng: 15.4395, text: 'Ein Ast liegt auf dem Radweg.' },
  },
];

async function addReport(context, { role, ageMinutes, hasPhoto, status, fields }) {
  const reportContext = createPastContext(context, ageMinutes);
  const scene = { cameraId: 'report', caption: '', level: 'jammed', time: reportContext.clock.now() };
  const { id: reportId } = await createTrafficReport(reportContext, {
    userId: getTestUser(context, role).id,
    fields,
    upload: hasPhoto && (await renderStill(scene)),
  });
  if (status) {
    const staffContext = createPastContext(context, ageMinutes - MODERATION_DELAY_MINUTES);
    changeTrafficReportStatus(staffContext, { reportId, staff: getTestUser(context, 'staff'), status });
  }
}

export async function loadTrafficReportSamples(context) {
  for (const report of REPORTS) {
    await addReport(context, report);
  }
}
