import { object, string } from 'yup';
import { getViennaDate } from './calendarDate';
import { phoneNumberSchema } from './phoneNumber';

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 200;
const MAX_NAME_LENGTH = 100;

const requiredSchema = string().required('common.errors.required');
const emailSchema = requiredSchema.trim().matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, {
  message: 'account.errors.invalid_email',
  excludeEmptyString: true,
});
const nameSchema = requiredSchema
  .trim()
  .max(MAX_NAME_LENGTH, { key: 'account.errors.tooLong', max: MAX_NAME_LENGTH });
const newPasswordSchema = string()
  .min(MIN_PASSWORD_LENGTH, { key: 'account.errors.passwordTooShort', min: MIN_PASSWORD_LENGTH })
  .max(MAX_PASSWORD_LENGTH, { key: 'account.errors.tooLong', max: MAX_PASSWORD_LENGTH });
const codeSchema = string()
  .transform(text => text.replace(/\s/g, ''))
  .matches(/^\d{6}$/, 'account.errors.codeFormat');

export const signInSchema = object({ email: emailSchema, password: requiredSchema });
export const codeRequestSchema = object({ email: emailSchema });
export const passwordResetSchema = object({ code: codeSchema, password: newPasswordSchema });
export const signUpSchema = passwordResetSchema.shape({ displayName: nameSchema });
export const profileSchema = object({ displayName: nameSchema, phone: phoneNumberSchema });
export const accountDeletionSchema = object({ currentPassword: requiredSchema });
export const passwordChangeSchema = accountDeletionSchema.shape({ newPassword: newPasswordSchema });
export const familyMemberSchema = object({
  firstName: nameSchema,
  birthDate: requiredSchema.test(
    'past',
    'account.errors.in_future',
    date => !date || date <= getViennaDate(),
  ),
});
