import { listFamilyMembers } from '../repositories/familyMember.repository.js';
import { addFamilyMember, changeFamilyMember, removeFamilyMember } from '../services/familyMember.service.js';

const getFamilyMemberKey = request => ({ familyMemberId: request.params.id, userId: request.user.id });

export function registerFamilyMemberRoutes(app, context) {
  app.get('/me/family-members', (request, response) => {
    response.json({ items: listFamilyMembers(context.database, request.user.id) });
  });

  app.post('/me/family-members', (request, response) => {
    response.status(201).json(addFamilyMember(context, request.user.id, request.body));
  });

  app.patch('/me/family-members/:id', (request, response) => {
    response.json(changeFamilyMember(context, getFamilyMemberKey(request), request.body));
  });

  app.delete('/me/family-members/:id', (request, response) => {
    removeFamilyMember(context, getFamilyMemberKey(request));
    response.status(204).end();
  });
}
