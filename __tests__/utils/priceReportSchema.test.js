import { parsePriceText, priceReportSchema } from '../../src/utils/priceReportSchema';

const validatePrice = priceEur =>
  priceReportSchema.validate({ fuelType: 'lpg', priceEur }, { abortEarly: false });

describe('price report schema', () => {
  it.each([
    ['1,789', 1.789],
    ['1.789', 1.789],
    [' 0,5 ', 0.5],
    [',999', 0.999],
    ['3.500', 3.5],
  ])('reads %j as %d', async (text, expectedPriceEur) => {
    const values = await validatePrice(text);

    expect(parsePriceText(values.priceEur)).toBe(expectedPriceEur);
  });

  it.each([
    ['', 'fuel.errors.price_required'],
    ['1,7,8', 'fuel.errors.price_format'],
    ['1.7891', 'fuel.errors.price_format'],
    ['0,499', 'fuel.errors.price_range'],
    ['3,501', 'fuel.errors.price_range'],
    ['1789', 'fuel.errors.price_range'],
  ])('rejects %j with %s', async (text, expectedMessage) => {
    await expect(validatePrice(text)).rejects.toMatchObject({ errors: [expectedMessage] });
  });
});
