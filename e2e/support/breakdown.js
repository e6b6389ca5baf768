const { callApi, createAccount } = require('./fixtures');

const getInstantInMinutes = minutes => new Date(Date.now() + minutes * 60_000).toISOString();

async function listBreakdownCases(account) {
  return (await callApi('GET /breakdown', { account })).items;
}

/** Changes the newest case of `account` as a dispatcher. */
async function dispatchCase(account, body) {
  const [breakdownCase] = await listBreakdownCases(account);
  return callApi(`PATCH /staff/breakdown/${breakdownCase.id}`, {
    account: await createAccount('staff'),
    body,
  });
}

module.exports = { dispatchCase, getInstantInMinutes, listBreakdownCases };
