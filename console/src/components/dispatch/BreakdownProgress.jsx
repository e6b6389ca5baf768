import { useTranslation } from 'react-i18next';
import useFormatters from '../../../../src/hooks/useFormatters';

const STEPS = ['submitted', 'accepted', 'dispatched', 'arrived', 'closed'];

export default function BreakdownProgress({ timeline }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  return (
    <ol className="flex gap-1.5">
      {STEPS.map(state => {
        const step = timeline.find(entry => entry.state === state);
        return (
          <li key={state} className="flex-1 text-[13px]">
            <div className={`mb-1.5 h-1.5 rounded-full ${step ? 'bg-primary' : 'bg-outline-variant'}`} />
            <span className={step ? 'font-medium' : 'text-on-surface-variant'}>
              {t(`console.cases.states.${state}`)}
            </span>{' '}
            {step && <span className="text-on-surface-variant">{formatTime(step.reachedAt)}</span>}
          </li>
        );
      })}
    </ol>
  );
}
