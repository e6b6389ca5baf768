import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useFormatters from '../../../../src/hooks/useFormatters';
import { TRAFFIC_EVENT_APPEARANCES } from '../../../../src/utils/trafficEvent';
import FormDialog from '../form/FormDialog';
import FormField from '../form/FormField';
import TranslatedOptions from '../form/TranslatedOptions';
import { moderationApi } from '../../services/moderationApi';
import { trafficEventSchema } from '../../utils/formSchemas';

const EVENT_TYPES = Object.keys(TRAFFIC_EVENT_APPEARANCES);
const DURATIONS_MINUTES = [30, 60, 120, 240, 480, 1440, 4320, 10080];
const MINUTES_PER_DAY = 1440;

export default function TrafficEventDialog({ report, onClose }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const [publishReport] = moderationApi.usePublishTrafficReportMutation();
  const form = useForm({
    resolver: yupResolver(trafficEventSchema),
    defaultValues: {
      type: report.type === 'jam' ? 'jam' : 'other',
      roadRef: '',
      description: report.text,
      durationMinutes: '60',
    },
  });
  const getDurationLabel = minutes =>
    minutes < MINUTES_PER_DAY
      ? formatDuration(minutes * 60)
      : t('console.traffic.days', { count: minutes / MINUTES_PER_DAY });

  return (
    <FormDialog
      form={form}
      title={t('console.traffic.publishTitle')}
      text={t('console.traffic.publishText')}
      submitLabel={t('console.queue.publish')}
      onSubmit={values =>
        publishReport({ ...values, reportId: report.id, durationMinutes: Number(values.durationMinutes) })
      }
      onClose={onClose}
    >
      <div className="flex gap-3">
        <FormField name="type" as="select">
          <TranslatedOptions values={EVENT_TYPES} keyPrefix="traffic.types" />
        </FormField>
        <FormField name="roadRef" maxLength={40} />
        <FormField name="durationMinutes" as="select">
          {DURATIONS_MINUTES.map(minutes => (
            <option key={minutes} value={minutes}>
              {getDurationLabel(minutes)}
            </option>
          ))}
        </FormField>
      </div>
      <FormField name="description" as="textarea" rows={4} maxLength={500} />
    </FormDialog>
  );
}
