import { ThemeProvider } from 'react-native-paper';
import { THEMES } from '../../config/theme';
import StatusTag from '../common/StatusTag';

/** A StatusTag on the header, which is navy in both themes and so needs the light colours in both. */
export default function HeaderTag(tagProps) {
  return (
    <ThemeProvider theme={THEMES.light}>
      <StatusTag {...tagProps} />
    </ThemeProvider>
  );
}
