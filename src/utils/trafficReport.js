import { mixed, object, string } from 'yup';

export const MAX_REPORT_TEXT_LENGTH = 500;
export const TRAFFIC_REPORT_ICONS = {
  jam: 'car-multiple',
  damage: 'road-variant',
  signage: 'sign-direction',
  other: 'dots-horizontal-circle-outline',
};

/** Counts Unicode code points, as the server does. `text.length` would count most emoji twice. */
export function countReportCharacters(text) {
  return [...text.trim()].length;
}

function checkTextLength(text, { createError }) {
  const length = countReportCharacters(text);
  const message = { key: 'traffic.form.textTooLong', length, limit: MAX_REPORT_TEXT_LENGTH };
  return length <= MAX_REPORT_TEXT_LENGTH || createError({ message });
}

export const trafficReportSchema = object({
  type: string().required('traffic.form.typeRequired'),
  position: mixed().required('traffic.form.positionRequired'),
  text: string()
    .trim()
    .test('length', checkTextLength)
    .when('type', { is: 'other', then: schema => schema.required('traffic.form.textRequired') }),
  photo: mixed().nullable(),
});
