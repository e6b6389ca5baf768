const VEHICLE = { plate: 'W 48213 K', make: 'Škoda', model: 'Octavia', fuelType: 'diesel', year: 2019 };
const ENDED_STATES = ['closed', 'cancelled'];

const getCurrentInstant = () => new Date(Date.now()).toISOString();

function buildCase(caseNumber, fields) {
  const createdAt = fields.createdAt ?? getCurrentInstant();
  return {
    id: `case-${caseNumber}`,
    reference: `P-4K7Q${caseNumber}`,
    userId: 'user-1',
    idempotencyKey: null,
    vehicleId: 'vehicle-1',
    vehicle: VEHICLE,
    category: 'battery',
    lat: null,
    lng: null,
    accuracyMeters: null,
    address: null,
    locationDescription: null,
    phone: '+436600000000',
    note: '',
    state: 'submitted',
    etaAt: null,
    patrolPosition: null,
    timeline: [{ state: 'submitted', reachedAt: createdAt }],
    cancellation: null,
    version: 1,
    createdAt,
    updatedAt: createdAt,
    endedAt: null,
    ...fields,
  };
}

/** Breakdown cases in a map. Returns `{ addCase, updateCase }`, with which a test plays the dispatcher. */
export function registerCaseRoutes(app) {
  const cases = new Map();

  function addCase(fields = {}) {
    const breakdownCase = buildCase(cases.size + 1, fields);
    cases.set(breakdownCase.id, breakdownCase);
    return breakdownCase;
  }

  function updateCase(caseId, changes) {
    const previousCase = cases.get(caseId);
    const updatedAt = getCurrentInstant();
    const newSteps = changes.state ? [{ state: changes.state, reachedAt: updatedAt }] : [];
    cases.set(caseId, {
      ...previousCase,
      timeline: [...previousCase.timeline, ...newSteps],
      version: previousCase.version + 1,
      updatedAt,
      endedAt: ENDED_STATES.includes(changes.state) ? updatedAt : null,
      ...changes,
    });
    return cases.get(caseId);
  }

  app.get('/abroad', (request, response) => response.json({ items: [] }));
  app.get('/breakdown', (request, response) => response.json({ items: [...cases.values()].reverse() }));
  app.post('/breakdown', ({ body, headers }, response) =>
    response.status(201).json(addCase({ ...body, idempotencyKey: headers['idempotency-key'] })),
  );
  app.get('/breakdown/:id', ({ params }, response, next) =>
    cases.has(params.id) ? response.json(cases.get(params.id)) : next(),
  );
  app.patch('/breakdown/:id', ({ params, body }, response) => response.json(updateCase(params.id, body)));
  app.post('/breakdown/:id/cancel', ({ params }, response) => {
    const cancellation = { cancelledBy: 'member', reason: null };
    response.json(updateCase(params.id, { state: 'cancelled', cancellation }));
  });

  return { addCase, updateCase };
}
