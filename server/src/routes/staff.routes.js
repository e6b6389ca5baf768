import { listDataStatus } from '../services/dataStatus.service.js';
import {
  addProduct,
  changeMembership,
  removeProduct,
  replaceProduct,
  setFamilyCover,
  setReporterBlock,
} from '../services/memberAdministration.service.js';
import { getMemberDetail, searchMembers } from '../services/memberLookup.service.js';
import { changeRemoteConfig, getStaffConfig } from '../services/remoteConfig.service.js';

const getTarget = request => ({ memberId: request.params.id, staff: request.user });

export function registerStaffRoutes(app, context) {
  app.get('/staff/members', (request, response) => {
    response.json(searchMembers(context, request.query.query));
  });

  app.get('/staff/members/:id', (request, response) => {
    response.json(getMemberDetail(context, request.params.id));
  });

  app.patch('/staff/members/:id', (request, response) => {
    response.json(changeMembership(context, getTarget(request), request.body));
  });

  app.put('/staff/members/:id/reporter-rights', (request, response) => {
    response.json(setReporterBlock(context, getTarget(request), request.body));
  });

  app.post('/staff/members/:id/products', (request, response) => {
    response.status(201).json(addProduct(context, getTarget(request), request.body));
  });

  app.put('/staff/members/:id/products/:productId', (request, response) => {
    const { productId } = request.params;
    response.json(replaceProduct(context, getTarget(request), { ...request.body, productId }));
  });

  app.delete('/staff/members/:id/products/:productId', (request, response) => {
    response.json(removeProduct(context, getTarget(request), request.params.productId));
  });

  app.patch('/staff/members/:id/family-members/:familyMemberId', (request, response) => {
    const { familyMemberId } = request.params;
    response.json(setFamilyCover(context, getTarget(request), { ...request.body, familyMemberId }));
  });

  app.get('/staff/config', (request, response) => {
    response.json(getStaffConfig(context));
  });

  app.patch('/staff/config', (request, response) => {
    response.json(changeRemoteConfig(context, request.user, request.body));
  });

  app.get('/staff/data-status', (request, response) => {
    response.json({ items: listDataStatus(context) });
  });
}
