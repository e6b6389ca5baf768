import { listTrafficReportsOfUser } from '../repositories/trafficReport.repository.js';
import {
  changeTrafficReportStatus,
  listStaffTrafficReports,
  publishTrafficReport,
} from '../services/trafficModeration.service.js';
import { createTrafficReport, getTrafficReportPhoto } from '../services/trafficReport.service.js';

export function registerTrafficReportRoutes(app, context) {
  app.get('/traffic-reports', (request, response) => {
    response.json({ items: listTrafficReportsOfUser(context.database, request.user.id) });
  });

  app.post('/traffic-reports', async (request, response) => {
    const report = await createTrafficReport(context, {
      userId: request.user.id,
      idempotencyKey: request.get('Idempotency-Key'),
      fields: request.body,
      upload: request.files?.find(file => file.fieldname === 'photo')?.buffer,
    });
    response.status(201).json(report);
  });

  app.get('/traffic-reports/:id/photo', (request, response) => {
    const jpeg = getTrafficReportPhoto(context, { reportId: request.params.id, user: request.user });
    response.type('jpeg').send(jpeg);
  });

  app.get('/staff/traffic-reports', (request, response) => {
    response.json(listStaffTrafficReports(context, request.query));
  });

  app.patch('/staff/traffic-reports/:id', ({ params, user, body }, response) => {
    response.json(
      changeTrafficReportStatus(context, { reportId: params.id, staff: user, status: body.status }),
    );
  });

  app.delete('/staff/traffic-reports/:id', ({ params, user }, response) => {
    changeTrafficReportStatus(context, { reportId: params.id, staff: user, status: 'deleted' });
    response.status(204).end();
  });

  app.post('/staff/traffic-reports/:id/publish', ({ params, user, body }, response) => {
    response.json(publishTrafficReport(context, { reportId: params.id, staff: user, event: body }));
  });
}
