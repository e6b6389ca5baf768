import {
  listAbroadCasesOfUser,
  listEndedAbroadCases,
  listOpenAbroadCases,
} from '../repositories/abroad.repository.js';
import { getAbroadCase, requestHelpAbroad, sendMemberMessage } from '../services/abroad.service.js';
import { changeAbroadState, convertToAgentView, sendAgentMessage } from '../services/abroadInbox.service.js';

function readMessageRequest({ params, headers, body }) {
  return { caseId: params.id, text: body.text, idempotencyKey: headers['idempotency-key'] };
}

function registerMemberRoutes(app, context) {
  app.get('/abroad', ({ user }, response) => {
    response.json({ items: listAbroadCasesOfUser(context.database, user.id) });
  });

  app.post('/abroad', ({ user, headers, body }, response) => {
    const idempotencyKey = headers['idempotency-key'];
    const { abroadCase, isCreated } = requestHelpAbroad(context, { userId: user.id, idempotencyKey, body });
    response.status(isCreated ? 201 : 200).json(abroadCase);
  });

  app.get('/abroad/:id', ({ user, params }, response) => {
    response.json(getAbroadCase(context, { caseId: params.id, userId: user.id }));
  });

  app.post('/abroad/:id/messages', (request, response) => {
    const messageRequest = { ...readMessageRequest(request), userId: request.user.id };
    const { message, isCreated } = sendMemberMessage(context, messageRequest);
    response.status(isCreated ? 201 : 200).json(message);
  });
}

function registerAgentRoutes(app, context) {
  const convertCase = abroadCase => convertToAgentView(context, abroadCase);

  app.get('/staff/abroad', ({ query }, response) => {
    const listCases = query.scope === 'ended' ? listEndedAbroadCases : listOpenAbroadCases;
    response.json({ items: listCases(context.database).map(convertCase) });
  });

  app.get('/staff/abroad/:id', ({ params }, response) => {
    response.json(convertCase(getAbroadCase(context, { caseId: params.id })));
  });

  app.patch('/staff/abroad/:id', ({ user: staff, params, body }, response) => {
    response.json(convertCase(changeAbroadState(context, { staff, caseId: params.id, ...body })));
  });

  app.post('/staff/abroad/:id/messages', (request, response) => {
    const messageRequest = { ...readMessageRequest(request), staff: request.user };
    const { message, isCreated } = sendAgentMessage(context, messageRequest);
    response.status(isCreated ? 201 : 200).json(message);
  });
}

export function registerAbroadRoutes(app, context) {
  registerMemberRoutes(app, context);
  registerAgentRoutes(app, context);
}
