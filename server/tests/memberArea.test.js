import { describe, expect, it } from 'vitest';
import { openBreakdownCase } from './support/members.js';
import { createFileContext } from './support/sharedServer.js';

const { api, createAccount } = await createFileContext();

const FIAT = { plate: ' w-123  ab ', make: 'Fiat', model: 'Panda', fuelType: 'cng' };
const MIA = { firstName: 'Mia', birthDate: '2015-09-01' };

const postItem = (account, path, body) => api.post(path).set(account.headers).send(body);
const listItems = async (account, path) => (await api.get(path).set(account.headers)).body.items;

describe('vehicles', () => {
  it('adds a vehicle with its plate in upper case', async () => {
    const user = createAccount('nonMember');

    await postItem(user, '/me/vehicles', FIAT).expect(201);

    expect(await listItems(user, '/me/vehicles')).toMatchObject([{ plate: 'W-123 AB', year: null }]);
  });

  it('lets two vehicles share a plate', async () => {
    const response = await postItem(createAccount('member'), '/me/vehicles', { ...FIAT, plate: 'W 48213 K' });

    expect(response.status).toBe(201);
  });

  it.each([
    ['plate', 'W 1234567890K'],
    ['make', '  '],
    ['model', undefined],
    ['year', 2029],
    ['inspectionMonth', '2027-13'],
  ])('reports %s %j at its field', async (fieldName, value) => {
    const response = await postItem(createAccount('member'), '/me/vehicles', { ...FIAT, [fieldName]: value });

    expect(Object.keys(response.body.fields)).toEqual([fieldName]);
  });

  it('changes only the given fields', async () => {
    const member = createAccount('member');

    await api
      .patch(`/me/vehicles/${member.vehicleId}`)
      .set(member.headers)
      .send({ inspectionMonth: '2027-03' });

    expect(await listItems(member, '/me/vehicles')).toMatchObject([
      { year: 2019, inspectionMonth: '2027-03' },
    ]);
  });

  it('deletes a vehicle', async () => {
    const member = createAccount('member');

    await api.delete(`/me/vehicles/${member.vehicleId}`).set(member.headers);

    expect(await listItems(member, '/me/vehicles')).toEqual([]);
  });

  it('blocks deletion during an open case', async () => {
    const member = createAccount('member');
    await openBreakdownCase(api, member);

    const response = await api.delete(`/me/vehicles/${member.vehicleId}`).set(member.headers);

    expect([response.status, response.body.code]).toEqual([409, 'vehicle_in_open_case']);
  });

  it("answers 404 for another user's vehicle", async () => {
    const { vehicleId } = createAccount('member');

    const response = await api.delete(`/me/vehicles/${vehicleId}`).set(createAccount('member').headers);

    expect(response.status).toBe(404);
  });
});

describe('family members', () => {
  async function createCoveredChild() {
    const member = createAccount('member');
    const { id } = (await postItem(member, '/me/family-members', MIA)).body;
    await api
      .patch(`/staff/members/${member.memberNumber}/family-members/${id}`)
      .set(createAccount('staff').headers)
      .send({ coveredUntil: '2027-12-31' })
      .expect(200);
    return { member, path: `/me/family-members/${id}` };
  }

  it.each([
    ['2027-01-12', 201],
    ['2027-01-13', 422],
    ['2015-02-30', 422],
  ])('answers birth date %s with %i on 12 January 2027', async (birthDate, expectedStatus) => {
    const response = await postItem(createAccount('member'), '/me/family-members', { ...MIA, birthDate });

    expect(response.status).toBe(expectedStatus);
  });

  it('refuses coveredUntil from the member', async () => {
    const body = { ...MIA, coveredUntil: '2030-01-01' };

    const response = await postItem(createAccount('member'), '/me/family-members', body);

    expect(response.status).toBe(422);
  });

  it('keeps the cover when the name is corrected', async () => {
    const { member, path } = await createCoveredChild();

    const response = await api.patch(path).set(member.headers).send({ firstName: 'Mira' });

    expect(response.body).toMatchObject({ firstName: 'Mira', coveredUntil: '2027-12-31' });
  });

  it('clears the cover when the birth date changes', async () => {
    const { member, path } = await createCoveredChild();

    const response = await api.patch(path).set(member.headers).send({ birthDate: '1990-01-01' });

    expect(response.body.coveredUntil).toBeNull();
  });

  it("answers 404 for another user's family member", async () => {
    const { path } = await createCoveredChild();

    const response = await api.delete(path).set(createAccount('member').headers);

    expect(response.status).toBe(404);
  });
});

describe('newsletters', () => {
  it('subscribes only to the chosen topic', async () => {
    const user = createAccount('nonMember');

    await api.patch('/me/newsletters/travel').set(user.headers).send({ subscribed: true });

    const newsletters = await listItems(user, '/me/newsletters');
    expect(newsletters.filter(({ subscribed }) => subscribed)).toMatchObject([{ topic: 'travel' }]);
  });
});

describe('favourites', () => {
  const createTarget = targetId => ({ targetType: 'station', targetId: String(targetId) });
  const patchFavourites = (account, changes) =>
    api
      .patch('/me/favourites')
      .set(account.headers)
      .send({ added: [], removed: [], ...changes });

  it("merges a guest's favourites without duplicates", async () => {
    const user = createAccount('nonMember');
    await postItem(user, '/me/favourites', createTarget('a'));

    const response = await patchFavourites(user, { added: ['a', 'b'].map(createTarget) });

    expect(response.body.items).toMatchObject([{ targetId: 'a' }, { targetId: 'b' }]);
  });

  it('applies a removal', async () => {
    const user = createAccount('nonMember');
    await patchFavourites(user, { added: ['a', 'b'].map(createTarget) });

    const response = await patchFavourites(user, { removed: [createTarget('a')] });

    expect(response.body.items).toMatchObject([{ targetId: 'b' }]);
  });

  it('changes nothing when the result would exceed 200', async () => {
    const user = createAccount('nonMember');
    await postItem(user, '/me/favourites', createTarget('first'));

    await patchFavourites(user, { added: [...Array(200).keys()].map(createTarget) }).expect(409);

    expect(await listItems(user, '/me/favourites')).toHaveLength(1);
  });

  it("answers 404 for another user's favourite", async () => {
    const { id } = (await postItem(createAccount('member'), '/me/favourites', createTarget('a'))).body;

    const response = await api.delete(`/me/favourites/${id}`).set(createAccount('member').headers);

    expect(response.status).toBe(404);
  });
});
