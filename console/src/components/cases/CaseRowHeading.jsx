import useFormatters from '../../../../src/hooks/useFormatters';
import useClock from '../../hooks/useClock';

/** The member's name, with the waiting time of an open case or the end of another. */
export default function CaseRowHeading({ assistanceCase: { member, createdAt, endedAt } }) {
  const { formatDateTime, formatDuration } = useFormatters();
  const nowMs = useClock();
  return (
    <div className="flex items-baseline justify-between gap-2 font-bold">
      <span className="truncate">{member.displayName}</span>
      <span className="whitespace-nowrap">
        {endedAt ? formatDateTime(endedAt) : formatDuration((nowMs - Date.parse(createdAt)) / 1000)}
      </span>
    </div>
  );
}
