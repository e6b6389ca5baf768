import { useSelector } from 'react-redux';
import { selectCases } from '../store/slices/casesSlice';
import { isOpenCase } from '../utils/assistanceCase';

/** The user's cases as stored on the device, newest first. `LiveCaseUpdates` keeps them current. */
export default function useAssistanceCases() {
  const breakdownCases = useSelector(state => selectCases(state, 'breakdown'));
  const abroadCases = useSelector(state => selectCases(state, 'abroad'));
  return {
    breakdownCases,
    abroadCases,
    openBreakdownCase: breakdownCases.find(isOpenCase),
    openAbroadCase: abroadCases.find(isOpenCase),
  };
}
