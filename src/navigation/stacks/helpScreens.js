import AbroadCaseScreen from '../../screens/Help/AbroadCaseScreen';
import CountryListScreen from '../../screens/Help/CountryListScreen';
import HelpAbroadScreen from '../../screens/Help/HelpAbroadScreen';
import DictionaryScreen from '../../screens/Help/DictionaryScreen';
import MyPositionScreen from '../../screens/Help/MyPositionScreen';
import PhoneNumbersScreen from '../../screens/Help/PhoneNumbersScreen';
import PhraseScreen from '../../screens/Help/PhraseScreen';
import SafetyStepsScreen from '../../screens/Help/SafetyStepsScreen';

export const HELP_SCREENS = [
  { name: 'HelpAbroad', getComponent: () => HelpAbroadScreen, path: 'abroad' },
  { name: 'AbroadCase', getComponent: () => AbroadCaseScreen, path: 'abroad/:caseId' },
  { name: 'CountryList', getComponent: () => CountryListScreen },
  { name: 'SafetySteps', getComponent: () => SafetyStepsScreen, path: 'safety' },
  { name: 'PhoneNumbers', getComponent: () => PhoneNumbersScreen, path: 'phone-numbers' },
  { name: 'Dictionary', getComponent: () => DictionaryScreen, path: 'dictionary' },
  { name: 'Phrase', getComponent: () => PhraseScreen },
  { name: 'MyPosition', getComponent: () => MyPositionScreen, path: 'position' },
];
