export const PARTNER_SCREENS = [];
