import { OperatorError } from '../errors.js';
import { isEmailAddress, normalizeEmailAddress } from '../utils/emailAddress.js';
import {
  createBooleanField,
  createDateField,
  createEnumField,
  createField,
  createTextField,
  ValueError,
} from './records/index.js';

const MEMBER_NUMBER = /^[A-Z0-9][A-Z0-9-]{0,29}$/;
const MAX_NAME_LENGTH = 100;

function parseMemberNumber(text) {
  const memberNumber = text.replace(/\s/g, '').toUpperCase();
  if (!MEMBER_NUMBER.test(memberNumber)) {
    throw new ValueError(
      'is not up to 30 letters, digits and hyphens; in a spreadsheet, format the column as text',
    );
  }
  if (!/\d/.test(memberNumber)) {
    throw new ValueError('has no digit, so it is not a member number');
  }
  return memberNumber;
}

function parseEmail(text) {
  const email = normalizeEmailAddress(text);
  if (!isEmailAddress(email)) {
    throw new ValueError('is not an e-mail address');
  }
  return email;
}

/** The value may be empty, but a missing or misnamed column would clear it for every member. */
function requireColumn(field) {
  return { ...field, isRequired: true };
}

export const MEMBER_FORMAT = {
  fields: {
    memberNumber: createField(parseMemberNumber, { isRequired: true, aliases: ['Mitgliedsnummer'] }),
    email: requireColumn(createField(parseEmail, { aliases: ['E-Mail-Adresse'] })),
    displayName: createTextField({ isRequired: true, maxLength: MAX_NAME_LENGTH, aliases: ['Name'] }),
    status: createEnumField({
      isRequired: true,
      values: ['active', 'expired', 'none'],
      synonyms: { aktiv: 'active', abgelaufen: 'expired', keine: 'none' },
    }),
    validUntil: requireColumn(createDateField({ aliases: ['Gültig bis'] })),
    hasTravelCover: requireColumn(createBooleanField({ aliases: ['Reiseschutz'] })),
    productType: requireColumn(createTextField({ maxLength: MAX_NAME_LENGTH, aliases: ['Produktart'] })),
    productName: requireColumn(createTextField({ maxLength: MAX_NAME_LENGTH, aliases: ['Produkt'] })),
    productDescription: createTextField({ maxLength: 1000, aliases: ['Produktbeschreibung'] }),
    productValidFrom: createDateField({ aliases: ['Produkt gültig ab'] }),
    productValidUntil: createDateField({ aliases: ['Produkt gültig bis'] }),
  },
};

export function extractMember({ memberNumber, email, displayName, status, validUntil, hasTravelCover }) {
  return { memberNumber, email, displayName, status, validUntil, hasTravelCover: hasTravelCover ?? false };
}

/** Returns null for the row of a member without products. */
export function extractProduct(record, location) {
  const product = {
    type: record.productType,
    name: record.productName,
    description: record.productDescription,
    validFrom: record.productValidFrom,
    validUntil: record.productValidUntil,
  };
  if (Object.values(product).every(value => value === null)) {
    return null;
  }
  if (!product.type || !product.name) {
    throw new OperatorError(`${location}: a product needs both productType and productName`);
  }
  if (product.validFrom && product.validUntil && product.validUntil < product.validFrom) {
    throw new OperatorError(
      `${location}: productValidUntil ${product.validUntil} is before productValidFrom ${product.validFrom}`,
    );
  }
  return { ...product, memberNumber: record.memberNumber };
}
