import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../../src/utils/text';
import CaseRowHeading from '../cases/CaseRowHeading';
import ListLink from '../common/ListLink';
import AbroadTags from './AbroadTags';
import CountryName from './CountryName';

export default function AbroadRow({ assistanceCase }) {
  const { t } = useTranslation();
  const { id, reference, situation, country, messages } = assistanceCase;
  const lastMessage = messages.findLast(({ sender }) => sender !== 'system');
  return (
    <ListLink to={`/abroad/${id}`}>
      <CaseRowHeading assistanceCase={assistanceCase} />
      <p className="truncate">
        {t(`abroad.situations.${situation}`)} · <CountryName countryCode={country} />
      </p>
      <p className="secondary-text truncate">{joinDetails(reference, lastMessage?.text)}</p>
      <AbroadTags abroadCase={assistanceCase} />
    </ListLink>
  );
}
