import { describe, expect, it } from 'vitest';
import { GRUBER_ROW, importMemberRows, signUp } from './support/members.js';
import { createFileContext } from './support/sharedServer.js';

const fileContext = await createFileContext();
const { api, createAccount } = fileContext;
const { headers } = createAccount('staff');

const searchMembers = async query => (await api.get('/staff/members').query({ query }).set(headers)).body;
const patchMember = (memberId, changes) => api.patch(`/staff/members/${memberId}`).set(headers).send(changes);
const getProfile = async account => (await api.get('/me').set(account.headers)).body;

describe('member search', async () => {
  await importMemberRows(fileContext, ['70012345,sepp@example.at,Josef Ötzinger,active,,,,,,']);
  const seppHeaders = await signUp(fileContext, 'sepp@example.at');
  await api.patch('/me').set(seppHeaders).send({ phone: '0664 7654321' });
  await api
    .post('/me/vehicles')
    .set(seppHeaders)
    .send({ plate: 'IM-77 X', make: 'Fiat', model: 'Panda', fuelType: 'cng' });

  it.each(['70 012', 'SEPP@', 'ötzinger jo', 'Otz', 'im 77x', '+43 664 7654321'])(
    'finds one member by %s',
    async query => {
      expect((await searchMembers(query)).items).toMatchObject([{ id: '70012345' }]);
    },
  );

  it.each(['"*', '%%', '  ', '--'])('finds nobody by %j', async query => {
    expect((await searchMembers(query)).items).toEqual([]);
  });

  it('finds a member by the name of the latest import', async () => {
    await importMemberRows(fileContext, [GRUBER_ROW]);
    await importMemberRows(fileContext, [GRUBER_ROW.replace('Gruber', 'Zauner')]);

    expect((await searchMembers('Zauner')).items).toMatchObject([{ id: '500', userId: null }]);
  });
});

describe('member administration', () => {
  it('is refused to a member', async () => {
    const member = createAccount('member');

    const response = await api
      .patch(`/staff/members/${member.memberNumber}`)
      .set(member.headers)
      .send({ hasTravelCover: true });

    expect(response.status).toBe(403);
  });

  it('records no action for a save that changes nothing', async () => {
    const member = createAccount('member');

    const response = await patchMember(member.memberNumber, { hasTravelCover: false });

    expect(response.body.staffActions).toEqual([]);
  });

  it('renews a membership', async () => {
    const member = createAccount('expiredMember');

    await patchMember(member.memberNumber, { status: 'active', validUntil: '2028-01-31' });

    expect((await getProfile(member)).membership).toMatchObject({
      status: 'active',
      validUntil: '2028-01-31',
    });
  });

  it('refuses to activate a membership whose validity has passed', async () => {
    const response = await patchMember(createAccount('expiredMember').memberNumber, { status: 'active' });

    expect(response.body.fields.validUntil.code).toBe('in_past');
  });

  it('records who changed what and when', async () => {
    const response = await patchMember(createAccount('member').userId, { hasTravelCover: true });

    expect(response.body.staffActions).toEqual([
      {
        staffName: 'Leitstelle Wien',
        action: 'membershipChanged',
        detail: '{"hasTravelCover":true}',
        createdAt: '2027-01-12T09:00:00.000Z',
      },
    ]);
  });

  it('gives an account a new membership', async () => {
    const user = createAccount('nonMember');

    await patchMember(user.userId, { memberNumber: '900', status: 'active' });

    expect(await getProfile(user)).toMatchObject({ memberNumber: '900', membership: { status: 'active' } });
  });

  it('links the remaining record once a duplicate address is removed', async () => {
    const user = createAccount('nonMember');
    await importMemberRows(fileContext, [
      `801,${user.email},A,active,,,,,,`,
      `802,${user.email},B,active,,,,,,`,
    ]);

    await patchMember('801', { email: null });

    expect((await getProfile(user)).memberNumber).toBe('802');
  });

  it('adds, changes and removes a product', async () => {
    const productsPath = `/staff/members/${createAccount('member').memberNumber}/products`;

    const added = await api.post(productsPath).set(headers).send({ type: 'bike', name: 'Rad' });
    const productPath = `${productsPath}/${added.body.products[0].id}`;
    const changed = await api.put(productPath).set(headers).send({ type: 'bike', name: 'E-Bike' });
    const removed = await api.delete(productPath).set(headers);

    expect([changed.body.products, removed.body.products]).toMatchObject([[{ name: 'E-Bike' }], []]);
  });

  it('withdraws reporter rights', async () => {
    const reporter = createAccount('reporter');

    await api
      .put(`/staff/members/${reporter.userId}/reporter-rights`)
      .set(headers)
      .send({ isReporterBlocked: true });

    expect(await getProfile(reporter)).toMatchObject({ isReporter: false, isReporterBlocked: true });
  });
});
