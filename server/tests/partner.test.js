import { describe, expect, it } from 'vitest';
import { loadPartnerSamples } from '../dev/sample/partner.js';
import { listNearbyBranches } from '../src/services/partner.service.js';
import { createTestContext } from './support/testContext.js';

const HEADER = 'id,partnerName,category,discountText,address,lat,lng,openingHours';
const VIENNA_ROW =
  'b1,Reifen Huber,car,10 % auf Service,"Erdbergstraße 90, 1030 Wien",48.2,16.4,Mo-Fr 08:00-18:00';
const GRAZ_ROW = 'b2,Reifen Huber,car,10 % auf Service,,47.07,15.44,';
const AUSTRIA_BBOX = '9.5,46.3,17.2,49.1';

function importRows({ importContent }, rows) {
  return importContent('partners', { fileName: 'partners.csv', content: [HEADER, ...rows].join('\n') });
}

async function createContextWithBranches() {
  const server = await createTestContext();
  await importRows(server, [VIENNA_ROW, GRAZ_ROW]);
  return server;
}

describe('partner branches', () => {
  it('lists the branches inside bbox with their partner, for a guest', async () => {
    const { api } = await createContextWithBranches();

    const response = await api.get('/partners?bbox=16,48,17,49');

    expect(response.body.items).toEqual([
      {
        id: 'b1',
        partnerName: 'Reifen Huber',
        category: 'car',
        discountText: '10 % auf Service',
        address: 'Erdbergstraße 90, 1030 Wien',
        lat: 48.2,
        lng: 16.4,
        openingHours: 'Mo-Fr 08:00-18:00',
      },
    ]);
  });

  it('describes a branch with its opening state and the branch count of its partner', async () => {
    const { api } = await createContextWithBranches();

    const response = await api.get('/partners/b1');

    expect(response.body).toMatchObject({
      partnerBranchCount: 2,
      hours: { isOpen: true, nextChangeAt: '2027-01-12T17:00:00.000Z' },
    });
  });

  it('answers 404 for an unknown branch', async () => {
    const { api } = await createContextWithBranches();

    expect((await api.get('/partners/b9')).status).toBe(404);
  });

  it('counts only branches within 10 km as nearby', async () => {
    const { context } = await createContextWithBranches();

    const branches = listNearbyBranches(context, { position: { lat: 48.201, lng: 16.4 }, limit: 3 });

    expect(branches).toMatchObject([{ id: 'b1', distanceMeters: 111, openingState: { isOpen: true } }]);
  });

  it('has 1,600 sample branches in Austria', async () => {
    const { api, context } = await createTestContext();
    await loadPartnerSamples(context);

    expect((await api.get(`/partners?bbox=${AUSTRIA_BBOX}`)).body.items).toHaveLength(1600);
  });
});

describe('import partners', () => {
  it('changes nothing when the same file is imported again', async () => {
    const server = await createContextWithBranches();

    const { counts } = await importRows(server, [VIENNA_ROW, GRAZ_ROW]);

    expect(counts).toEqual({ added: 0, updated: 0, unchanged: 2, removed: 0 });
  });

  it('reads a file saved by a German spreadsheet', async () => {
    const { api, importContent } = await createTestContext();
    const content =
      '\uFEFFID;Partner;Kategorie;Rabatt;Breitengrad;Längengrad\r\n007;Café Müller;Gastronomie;"2,50 € Rabatt; täglich";48,2;16,4\r\n';

    await importContent('partners', { fileName: 'partner.csv', content });

    expect((await api.get('/partners/007')).body).toMatchObject({
      partnerName: 'Café Müller',
      category: 'Gastronomie',
      discountText: '2,50 € Rabatt; täglich',
      lat: 48.2,
    });
  });

  it('names the line of a branch without a discount', async () => {
    const server = await createTestContext();

    await expect(importRows(server, [VIENNA_ROW, 'b3,Hotel Post,travel,,,47.8,13.0,'])).rejects.toThrow(
      'Line 3: discountText "" counts as empty',
    );
  });

  it('tells the operator about unreadable opening hours', async () => {
    const server = await createTestContext();

    const { notices } = await importRows(server, ['b3,Hotel Post,travel,10 %,,47.8,13.0,bitte anrufen']);

    expect(notices).toEqual([expect.stringContaining('id "b3" with "bitte anrufen"')]);
  });

  it('refuses a file that has lost half its rows', async () => {
    const server = await createContextWithBranches();

    await expect(importRows(server, [VIENNA_ROW])).rejects.toThrow('--allow-removals');
  });
});
