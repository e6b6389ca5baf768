import { isPossiblePhoneNumber } from 'libphonenumber-js';
import { string } from 'yup';
import { HOME_COUNTRY_CODE } from '../config/constants';

/** An optional phone number as the server accepts it. Add `.required()` where one is needed. */
export const phoneNumberSchema = string()
  .trim()
  .test(
    'phone',
    'common.errors.invalid_phone',
    text => !text || isPossiblePhoneNumber(text, HOME_COUNTRY_CODE),
  );
