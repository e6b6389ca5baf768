import useFormatters from '../../../../src/hooks/useFormatters';

export default function PhoneLink({ number }) {
  const { formatPhoneNumber } = useFormatters();
  return (
    <a href={`tel:${number}`} className="text-link">
      {formatPhoneNumber(number)}
    </a>
  );
}
