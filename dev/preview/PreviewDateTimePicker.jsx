import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import { useState } from 'react';
import ConfirmDialog from '../../src/components/common/ConfirmDialog';
import { TIME_ZONE } from '../../src/config/constants';

dayjs.extend(utc);
dayjs.extend(timezone);

const INPUTS = {
  date: { type: 'date', format: 'YYYY-MM-DD' },
  time: { type: 'time', format: 'HH:mm' },
  datetime: { type: 'datetime-local', format: 'YYYY-MM-DDTHH:mm' },
};
const INPUT_STYLE = { font: '18px Roboto', padding: 12 };

/** The browser's own date input stands in for the system picker. */
export default function PreviewDateTimePicker({
  mode,
  value,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onDismiss,
}) {
  const { type, format } = INPUTS[mode];
  const localValue = dayjs(value).tz(TIME_ZONE);
  const [text, setText] = useState(localValue.format(format));
  const localTexts = {
    date: `${text}T12:00`,
    time: `${localValue.format('YYYY-MM-DD')}T${text}`,
    datetime: text,
  };
  return (
    <ConfirmDialog
      isVisible
      title="System picker"
      confirmLabel={confirmLabel}
      cancelLabel={cancelLabel}
      onConfirm={() => (text ? onConfirm(dayjs.tz(localTexts[mode], TIME_ZONE).toDate()) : onDismiss())}
      onDismiss={onDismiss}
    >
      <input
        aria-label="System picker"
        type={type}
        value={text}
        onChange={event => setText(event.target.value)}
        style={INPUT_STYLE}
      />
    </ConfirmDialog>
  );
}
