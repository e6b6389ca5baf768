import {
  ABROAD_PHONE,
  API_BASE_URL,
  BREAKDOWN_PHONE,
  MEMBER_SERVICE_PHONE,
  PRIVACY_URL,
  SUPPORT_EMAIL,
} from '@env';

/** Values of .env, inlined when the bundle is built. An empty or missing one is null. */
export const buildSettings = {
  apiBaseUrl: API_BASE_URL?.replace(/\/+$/, '') || null,
  buildConfig: {
    supportEmail: SUPPORT_EMAIL || null,
    breakdownPhone: BREAKDOWN_PHONE || null,
    abroadPhone: ABROAD_PHONE || null,
    memberServicePhone: MEMBER_SERVICE_PHONE || null,
    privacyUrl: PRIVACY_URL || null,
  },
};
