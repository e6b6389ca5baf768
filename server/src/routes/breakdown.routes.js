import { createBreakdownRequestLimiter } from '../middlewares/requestLimits.js';
import {
  listBreakdownCasesOfUser,
  listEndedBreakdownCases,
  listOpenBreakdownCases,
} from '../repositories/breakdown.repository.js';
import {
  cancelBreakdownCase,
  correctBreakdownCase,
  getOwnBreakdownCase,
  requestBreakdownHelp,
} from '../services/breakdown.service.js';
import { convertToMemberView } from '../services/breakdownCase.service.js';
import {
  cancelDispatch,
  convertToDispatcherView,
  getBreakdownCase,
  openCaseForCaller,
  updateDispatch,
} from '../services/dispatch.service.js';

function registerMemberRoutes(app, context) {
  app.get('/breakdown', ({ user }, response) => {
    response.json({ items: listBreakdownCasesOfUser(context.database, user.id).map(convertToMemberView) });
  });

  app.post(
    '/breakdown',
    createBreakdownRequestLimiter(context.config),
    ({ user, headers, body }, response) => {
      const idempotencyKey = headers['idempotency-key'];
      const { breakdownCase, isCreated } = requestBreakdownHelp(context, { user, idempotencyKey, body });
      response.status(isCreated ? 201 : 200).json(convertToMemberView(breakdownCase));
    },
  );

  app.get('/breakdown/:id', ({ user, params }, response) => {
    response.json(convertToMemberView(getOwnBreakdownCase(context, { caseId: params.id, userId: user.id })));
  });

  app.patch('/breakdown/:id', ({ user, params, body }, response) => {
    const breakdownCase = correctBreakdownCase(context, { caseId: params.id, userId: user.id, body });
    response.json(convertToMemberView(breakdownCase));
  });

  app.post('/breakdown/:id/cancel', ({ user, params }, response) => {
    response.json(convertToMemberView(cancelBreakdownCase(context, { caseId: params.id, userId: user.id })));
  });
}

function registerDispatcherRoutes(app, context) {
  const convertCase = breakdownCase => convertToDispatcherView(context, breakdownCase);

  app.get('/staff/breakdown', ({ query }, response) => {
    const listCases = query.scope === 'ended' ? listEndedBreakdownCases : listOpenBreakdownCases;
    response.json({ items: listCases(context.database).map(convertCase) });
  });

  app.post('/staff/breakdown', ({ user: staff, headers, body }, response) => {
    const idempotencyKey = headers['idempotency-key'];
    const { breakdownCase, isCreated } = openCaseForCaller(context, { staff, idempotencyKey, body });
    response.status(isCreated ? 201 : 200).json(convertCase(breakdownCase));
  });

  app.get('/staff/breakdown/:id', ({ params }, response) => {
    response.json(convertCase(getBreakdownCase(context, params.id)));
  });

  app.patch('/staff/breakdown/:id', ({ user: staff, params, body }, response) => {
    response.json(convertCase(updateDispatch(context, { staff, caseId: params.id, body })));
  });

  app.post('/staff/breakdown/:id/cancel', ({ user: staff, params, body }, response) => {
    response.json(convertCase(cancelDispatch(context, { staff, caseId: params.id, body })));
  });
}

export function registerBreakdownRoutes(app, context) {
  registerMemberRoutes(app, context);
  registerDispatcherRoutes(app, context);
}
