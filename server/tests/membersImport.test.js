import { describe, expect, it } from 'vitest';
import { findMembershipRecord } from '../src/repositories/membership.repository.js';
import { insertProduct, listProducts } from '../src/repositories/product.repository.js';
import { GRUBER_ROW, importMemberRows, signUp } from './support/members.js';
import { createFileContext } from './support/sharedServer.js';
import { createTestContext } from './support/testContext.js';

const TRAVEL_ROW = GRUBER_ROW.replace('membership,Mitgliedschaft', 'travel,Reiseschutz');
const HUBER_ROW = '501,max@example.at,Max Huber,active,2027-06-30,false,,,,';

const listProductNames = database => listProducts(database, '500').map(({ name }) => name);
const refusalContext = await createFileContext();

describe('import members', () => {
  it('reads a file saved by an Austrian spreadsheet', async () => {
    const { importContent, database } = await createTestContext();
    const content =
      '\uFEFFMitgliederliste;;;;;\r\n;;;;;\r\nMitgliedsnummer;E-Mail;Name;Status;Gültig bis;Reiseschutz;Produktart;Produkt\r\n' +
      '10 482 913; Anna@Example.AT ;Anna Müller;Aktiv;31.12.2027;WAHR;;\r\n';

    await importContent('members', { fileName: 'members.csv', content });

    expect(findMembershipRecord(database, '10482913')).toEqual({
      memberNumber: '10482913',
      userId: null,
      email: 'anna@example.at',
      displayName: 'Anna Müller',
      status: 'active',
      validUntil: '2027-12-31',
      hasTravelCover: true,
    });
  });

  it('joins the rows of one member, also when they are apart', async () => {
    const testContext = await createTestContext();

    await importMemberRows(testContext, [GRUBER_ROW, HUBER_ROW, TRAVEL_ROW, TRAVEL_ROW]);

    expect(listProductNames(testContext.database)).toEqual(['Mitgliedschaft', 'Reiseschutz']);
  });

  it('changes nothing when a file of several batches is imported again', async () => {
    const testContext = await createTestContext();
    const rows = Array.from({ length: 2500 }, (unused, index) => `${index},,Anna,active,,,car,Auto,,`);
    await importMemberRows(testContext, rows);

    const { counts } = await importMemberRows(testContext, rows);

    expect(counts).toMatchObject({ added: 0, updated: 0, unchanged: 2500, 'products added': 0 });
  });

  it('keeps a member that a later file omits', async () => {
    const testContext = await createTestContext();
    await importMemberRows(testContext, [GRUBER_ROW]);

    await importMemberRows(testContext, [HUBER_ROW]);

    expect(listProductNames(testContext.database)).toEqual(['Mitgliedschaft']);
  });

  it('replaces imported products and keeps those that staff added', async () => {
    const testContext = await createTestContext();
    await importMemberRows(testContext, [GRUBER_ROW]);
    const product = { type: 'bike', name: 'Rad', description: null, validFrom: null, validUntil: null };
    insertProduct(testContext.database, { ...product, memberNumber: '500' });

    await importMemberRows(testContext, [TRAVEL_ROW]);

    expect(listProductNames(testContext.database)).toEqual(['Rad', 'Reiseschutz']);
  });

  it('links an account that existed before the import', async () => {
    const testContext = await createTestContext();
    const headers = await signUp(testContext, 'anna@example.at');

    await importMemberRows(testContext, [GRUBER_ROW]);

    const response = await testContext.api.get('/me/products').set(headers);
    expect(response.body.items).toMatchObject([{ name: 'Mitgliedschaft', validUntil: '2027-12-31' }]);
  });

  it('reports a duplicate address and links neither record', async () => {
    const testContext = await createTestContext();
    const headers = await signUp(testContext, 'anna@example.at');

    const { notices } = await importMemberRows(testContext, [GRUBER_ROW, HUBER_ROW.replace('max@', 'ANNA@')]);

    expect(notices).toContain('Duplicate address anna@example.at: members 500, 501');
    expect((await testContext.api.get('/me').set(headers)).body.memberNumber).toBeNull();
  });

  it('refuses a file without the cover column instead of clearing all cover', async () => {
    const content = 'memberNumber,email,displayName,status,validUntil\n500,,Anna,active,';

    const result = refusalContext.importContent('members', { fileName: 'members.csv', content });

    await expect(result).rejects.toThrow('The file has no column "hasTravelCover"');
  });

  it.each([
    [GRUBER_ROW.replace('true', 'false'), 'Line 3: member 500 has hasTravelCover false, but true in line 2'],
    [HUBER_ROW.replace('2027-06-30', '06/07/2027'), 'Line 3: validUntil "06/07/2027" is not an unambiguous'],
    [HUBER_ROW.replace('501', '1.05E+07'), 'format the column as text'],
    [HUBER_ROW.replace('501', 'unbekannt'), 'Line 3: memberNumber "unbekannt" has no digit'],
    [HUBER_ROW.replace('@', ' at '), 'Line 3: email "max at example.at" is not an e-mail address'],
    [HUBER_ROW.replace(',,,,', ',,Rad,,'), 'Line 3: a product needs both productType and productName'],
  ])('refuses %s and writes nothing', async (row, expectedMessage) => {
    await expect(importMemberRows(refusalContext, [GRUBER_ROW, row])).rejects.toThrow(expectedMessage);

    expect(findMembershipRecord(refusalContext.database, '500')).toBeUndefined();
  });
});
