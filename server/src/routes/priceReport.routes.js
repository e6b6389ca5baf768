import { listUserPriceReports } from '../repositories/priceReport.repository.js';
import {
  deletePriceReport,
  getPriceReportQueue,
  publishPriceReport,
} from '../services/priceModeration.service.js';
import { createPriceReport, setReporterRegistration } from '../services/priceReport.service.js';
import { getProfile } from '../services/profile.service.js';

const MAX_OWN_REPORT_COUNT = 200;

export function registerPriceReportRoutes(app, context) {
  app.put('/me/reporter', (request, response) => {
    setReporterRegistration(context, { userId: request.user.id, isReporter: true });
    response.json(getProfile(context, request.user.id));
  });

  app.delete('/me/reporter', (request, response) => {
    setReporterRegistration(context, { userId: request.user.id, isReporter: false });
    response.json(getProfile(context, request.user.id));
  });

  app.get('/price-reports', (request, response) => {
    const items = listUserPriceReports(context.database, {
      userId: request.user.id,
      now: context.clock.now().toISOString(),
      limit: MAX_OWN_REPORT_COUNT,
    });
    response.json({ items });
  });

  app.post('/price-reports', (request, response) => {
    response.status(201).json(createPriceReport(context, { ...request.body, userId: request.user.id }));
  });

  app.get('/staff/price-reports', (request, response) => {
    const { status, fuel: fuelType, isOutlier, query, page, pageSize } = request.query;
    response.json(
      getPriceReportQueue(context, { status, fuelType, isOutlier, query: query?.trim(), page, pageSize }),
    );
  });

  app.post('/staff/price-reports/:id/publish', (request, response) => {
    response.json(publishPriceReport(context, { staff: request.user, reportId: request.params.id }));
  });

  app.delete('/staff/price-reports/:id', (request, response) => {
    deletePriceReport(context, { staff: request.user, reportId: request.params.id });
    response.status(204).end();
  });
}
