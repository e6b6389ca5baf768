import { nativeModules } from './support/nativeModules';
import { render, waitFor } from '@testing-library/react-native';
import DateTimePickerDialog from '../../src/platform/DateTimePickerDialog';

const { RNCDatePicker, RNCTimePicker } = nativeModules;
const PICKED_DAY_MS = Date.parse('2027-01-15T09:00:00Z');
const PICKED_TIME_MS = Date.parse('2027-01-15T17:30:00Z');

function createPicker(props) {
  return <DateTimePickerDialog mode="datetime" value={new Date('2027-01-12T09:00:00Z')} {...props} />;
}

beforeEach(() => {
  jest.clearAllMocks();
});

it('asks for the date, then for the time on that date', async () => {
  const onConfirm = jest.fn();
  RNCDatePicker.open.mockResolvedValue({ action: 'dateSetAction', timestamp: PICKED_DAY_MS });
  RNCTimePicker.open.mockResolvedValue({ action: 'timeSetAction', timestamp: PICKED_TIME_MS });

  render(createPicker({ onConfirm }));

  await waitFor(() => expect(onConfirm.mock.calls).toEqual([[new Date(PICKED_TIME_MS)]]));
  expect(RNCTimePicker.open.mock.calls[0][0]).toMatchObject({
    value: PICKED_DAY_MS,
    timeZoneName: 'Europe/Vienna',
  });
});

it('does not reopen the dialog when its parent renders again', () => {
  RNCDatePicker.open.mockReturnValue(new Promise(() => {}));
  const { rerender } = render(createPicker({ onConfirm: jest.fn(), onDismiss: jest.fn() }));

  rerender(createPicker({ onConfirm: jest.fn(), onDismiss: jest.fn() }));

  expect(RNCDatePicker.open).toHaveBeenCalledTimes(1);
});
