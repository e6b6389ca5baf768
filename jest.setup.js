import { configure } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// The first render of a test file also transforms the modules that it loads.
configure({ asyncUtilTimeout: 15_000 });

// The preset reports version 0, for which Paper animates shadows natively and throws.
Platform.constants.reactNativeVersion.minor = 86;

// Responses arrive over real HTTP at any moment, so updates cannot be confined to act(); tests wait with findBy.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The test renderer has no native views, and the bottom sheet needs a handle for its list.
jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);
