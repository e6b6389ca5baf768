import { FUEL_TYPES } from '../../utils/fuel.js';
import { createEnumField, createField, createNumberField, ValueError } from '../records/index.js';

const MIN_PRICE_EUR = 0.1;
const MAX_PRICE_EUR = 10;

const amountField = createNumberField({ unitPattern: /^(€|EUR)|(€|EUR)(\s?\/\s?(l|kg))?$/i });

export const fuelTypeField = createEnumField({
  values: FUEL_TYPES,
  synonyms: { DIE: 'diesel', SUP: 'super95', GAS: 'cng', Super: 'super95', Erdgas: 'cng', Autogas: 'lpg' },
  isRequired: true,
  aliases: ['fuel', 'Kraftstoff', 'Treibstoff'],
});

/** Empty and 0 both mean that the station has no price, and give null. */
export const priceField = createField(
  text => {
    const priceEur = amountField.parseValue(text);
    if (!priceEur) {
      return null;
    }
    if (priceEur < MIN_PRICE_EUR || priceEur > MAX_PRICE_EUR) {
      throw new ValueError(
        `is not between ${MIN_PRICE_EUR} and ${MAX_PRICE_EUR}; write euros, such as 1.599`,
      );
    }
    return priceEur;
  },
  { aliases: ['price', 'Preis'] },
);
