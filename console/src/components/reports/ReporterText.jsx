import { Link } from 'react-router';
import useFormatters from '../../../../src/hooks/useFormatters';

export default function ReporterText({ name, report: { userId, createdAt } }) {
  const { formatDateTime } = useFormatters();
  return (
    <div>
      <Link to={`/members/${userId}`} className="text-link">
        {name}
      </Link>
      <p className="secondary-text whitespace-nowrap">{formatDateTime(createdAt)}</p>
    </div>
  );
}
