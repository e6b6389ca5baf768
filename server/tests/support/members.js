const MEMBER_HEADER =
  'memberNumber,email,displayName,status,validUntil,hasTravelCover,productType,productName,productValidFrom,productValidUntil';

export const NEW_PASSWORD = 'a long new password';
export const GRUBER_ROW =
  '500,anna@example.at,Anna Gruber,active,2027-12-31,true,membership,Mitgliedschaft,2027-01-01,2027-12-31';

export function importMemberRows({ importContent }, rows) {
  return importContent('members', { fileName: 'members.csv', content: [MEMBER_HEADER, ...rows].join('\n') });
}

export function getLastCode(mailer) {
  return /\d{6}/.exec(mailer.messages[0].text)[0];
}

/** Signs up through the API and returns the headers of the new session. */
export async function signUp({ api, mailer }, email) {
  await api.post('/auth/signup').send({ email });
  const { body } = await api
    .post('/auth/signup/confirm')
    .send({ email, code: getLastCode(mailer), displayName: 'Anna', password: NEW_PASSWORD })
    .expect(201);
  return { Authorization: `Bearer ${body.accessToken}` };
}

export function openBreakdownCase(api, member) {
  return api
    .post('/breakdown')
    .set(member.headers)
    .send({ vehicleId: member.vehicleId, category: 'tyre', lat: 48.2, lng: 16.4, phone: '+436601234567' })
    .expect(201);
}
