import { describe, expect, it } from 'vitest';
import {
  createBooleanField,
  createDateField,
  createEnumField,
  createIdField,
  createInstantField,
  createNumberField,
  createTextField,
} from '../src/importers/records/index.js';

const FIELDS = {
  text: createTextField(),
  id: createIdField(),
  decimal: createNumberField({ unitPattern: /kW$/i }),
  integer: createNumberField({ isInteger: true }),
  boolean: createBooleanField(),
  enum: createEnumField({ values: ['super95'], synonyms: { SUP: 'super95' } }),
  date: createDateField(),
  instant: createInstantField(),
};

describe('record fields', () => {
  it.each([
    ['text', '  Garage\u00a0 Nord ', 'Garage Nord'],
    ['text', 'NULL', null],
    ['id', 17, '17'],
    ['text', 'Nord\0', 'Nord'],
    ['id', '12.0', '12'],
    ['id', '007', '007'],
    ['decimal', '1,789', 1.789],
    ['decimal', '22 kW', 22],
    ['decimal', '', null],
    ['integer', '1.200', 1200],
    ['integer', '1 200', 1200],
    ['integer', '420.0', 420],
    ['boolean', 'WAHR', true],
    ['boolean', 'nein', false],
    ['boolean', false, false],
    ['enum', 'Super 95', 'super95'],
    ['enum', 'sup', 'super95'],
    ['date', '1.2.2027', '2027-02-01'],
    ['date', '2027-02-01 00:00:00', '2027-02-01'],
    ['instant', '2027-01-12T10:00:00+01:00', '2027-01-12T09:00:00.000Z'],
    ['instant', '2027-01-12T10:00:00.250Z', '2027-01-12T10:00:00.250Z'],
    ['instant', '12.07.2027 10:00', '2027-07-12T08:00:00.000Z'],
  ])('%s reads %j as %j', (fieldType, value, expected) => {
    expect(FIELDS[fieldType].parseValue(value)).toBe(expected);
  });

  it.each([
    ['id', '', 'counts as empty'],
    ['id', '1,23457E+11', 'shortened by a spreadsheet'],
    ['decimal', '1,7,8', 'is not a number'],
    ['integer', '1.000', 'is ambiguous'],
    ['integer', '2,5', 'is not a whole number'],
    ['boolean', 'vielleicht', 'neither true nor false'],
    ['date', '01/02/2027', 'not an unambiguous date'],
    ['date', '30.02.2027', 'not a date in the calendar'],
    ['instant', '2027-01-12', 'has no time of day'],
  ])('%s refuses %j', (fieldType, value, expectedMessage) => {
    expect(() => FIELDS[fieldType].parseValue(value)).toThrow(expectedMessage);
  });
});
