import { object, string } from 'yup';

export const REPORTABLE_FUEL_TYPES = ['super100', 'lpg', 'cng'];

const MIN_PRICE_EUR = 0.5;
const MAX_PRICE_EUR = 3.5;
const PRICE_PATTERN = /^(\d+[.,]?|\d*[.,]\d{1,3})$/;

/** `text` has passed priceReportSchema, and has a decimal comma or point. */
export function parsePriceText(text) {
  return Number(text.replace(',', '.'));
}

function isInRange(text) {
  const priceEur = parsePriceText(text);
  return priceEur >= MIN_PRICE_EUR && priceEur <= MAX_PRICE_EUR;
}

export const priceReportSchema = object({
  fuelType: string().oneOf(REPORTABLE_FUEL_TYPES, 'fuel.form.officialHint'),
  priceEur: string()
    .trim()
    .required('fuel.errors.price_required')
    .matches(PRICE_PATTERN, { message: 'fuel.errors.price_format', excludeEmptyString: true })
    .test('range', 'fuel.errors.price_range', text => !PRICE_PATTERN.test(text) || isInRange(text)),
});
