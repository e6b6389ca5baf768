/** The user's text for an ApiError or one of its `fields`: from `<area>.errors`, then `common.errors`. */
export function getErrorText(t, error, area = 'common') {
  return t([`${area}.errors.${error.code}`, `common.errors.${error.code}`, 'common.errors.unknown']);
}
