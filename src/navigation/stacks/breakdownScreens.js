import BreakdownCorrectionScreen from '../../screens/Breakdown/BreakdownCorrectionScreen';
import BreakdownRequestScreen from '../../screens/Breakdown/BreakdownRequestScreen';
import BreakdownStatusScreen from '../../screens/Breakdown/BreakdownStatusScreen';
import PastCasesScreen from '../../screens/Breakdown/PastCasesScreen';

export const BREAKDOWN_SCREENS = [
  { name: 'BreakdownRequest', path: 'breakdown', getComponent: () => BreakdownRequestScreen },
  { name: 'BreakdownStatus', path: 'breakdown/:caseId', getComponent: () => BreakdownStatusScreen },
  { name: 'BreakdownCorrection', getComponent: () => BreakdownCorrectionScreen },
  { name: 'PastCases', path: 'cases', getComponent: () => PastCasesScreen },
];
