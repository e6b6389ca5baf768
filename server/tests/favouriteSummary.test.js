import { describe, expect, it } from 'vitest';
import { createTestContext } from './support/testContext.js';

const GARAGE_TARGET = { targetType: 'garage', targetId: 'g1' };

function importGarage({ importContent }, name) {
  return importContent('garages', {
    fileName: 'garages.csv',
    content: `id,name,lat,lng\ng1,${name},48.2,16.4`,
  });
}

describe('favourite summaries', () => {
  it('gives a guest the current data of a target after a re-import', async () => {
    const testContext = await createTestContext();
    await importGarage(testContext, 'Garage Mitte');
    await importGarage(testContext, 'Garage Stadtpark');

    const response = await testContext.api.post('/favourites/summaries').send({ targets: [GARAGE_TARGET] });

    expect(response.body.items).toMatchObject([{ ...GARAGE_TARGET, garage: { name: 'Garage Stadtpark' } }]);
  });

  it('omits targets that do not exist', async () => {
    const { api } = await createTestContext();
    const targets = ['station', 'garage', 'charger', 'partner', 'route'].map(targetType => ({
      targetType,
      targetId: 'unknown',
    }));

    const response = await api.post('/favourites/summaries').send({ targets });

    expect(response.body.items).toEqual([]);
  });
});
