import { getStatement } from '../config/database.js';

// Sorts after every character, so that `BETWEEN prefix AND prefix || MAX_CHARACTER` is an indexed prefix search.
const MAX_CHARACTER = 'char(1114111)';

const startsWith = (expression, parameter) =>
  `${expression} BETWEEN ${parameter} AND ${parameter} || ${MAX_CHARACTER}`;

function createNameQuery(text) {
  const words = text.match(/[\p{L}\p{N}]+/gu) ?? [''];
  return words.map(word => `display_name:"${word}"*`).join(' ');
}

/** Returns up to `limit` member numbers and user IDs that match `text`; one person may appear under both. */
export function searchMemberIds(database, { text, phone, limit }) {
  return getStatement(
    database,
    `SELECT member_number FROM memberships WHERE ${startsWith('member_number', ':compactNumber')}
     UNION ALL SELECT member_number FROM memberships WHERE ${startsWith('email', ':email')}
     UNION ALL SELECT id FROM users WHERE ${startsWith('email', ':email')}
     UNION ALL SELECT id FROM users WHERE phone = :phone
     UNION ALL SELECT user_id FROM vehicles
       WHERE ${startsWith("replace(replace(plate, ' ', ''), '-', '')", ':compactPlate')}
     UNION ALL SELECT member_number FROM membership_names WHERE membership_names MATCH :nameQuery
     UNION ALL SELECT id FROM users WHERE instr(lower(display_name), lower(:text)) > 0
     LIMIT :limit`,
  )
    .pluck()
    .all({
      text,
      phone,
      limit,
      email: text.toLowerCase(),
      compactNumber: text.replace(/\s/g, '').toUpperCase(),
      compactPlate: text.replace(/[\s-]/g, '').toUpperCase() || null,
      nameQuery: createNameQuery(text),
    });
}
