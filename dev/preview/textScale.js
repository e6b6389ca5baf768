import { Dimensions } from 'react-native';
import { TEXT_STYLES } from '../../src/config/theme';

// As on a phone, icons, the tab bar and the map keep their size.
const FIXED_SIZE_SELECTOR =
  '[aria-hidden][style*="MaterialDesignIcons"], [role="tab"] *, [data-testid="map"] *';

/** Stands in for the system's text size, which react-native-web always reports as 1. */
export function applyTextScale(fontScale) {
  if (fontScale === 1) {
    return;
  }
  const textRules = Object.values(TEXT_STYLES).map(
    ({ fontSize, lineHeight }) =>
      `[style*="font-size: ${fontSize}px"]:not(${FIXED_SIZE_SELECTOR}) {
        font-size: ${fontSize * fontScale}px !important;
        line-height: ${lineHeight * fontScale}px !important;
      }`,
  );
  const inputRule = `input, textarea { font-size: ${TEXT_STYLES.rowTitle.fontSize * fontScale}px !important; }`;
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync([...textRules, inputRule].join('\n'));
  document.adoptedStyleSheets = [styleSheet];

  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
