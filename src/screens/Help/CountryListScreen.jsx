import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import SearchField from '../../components/common/SearchField';
import StateMessage from '../../components/common/StateMessage';
import AbroadLineButton from '../../components/abroad/AbroadLineButton';
import DetailLayout from '../../components/layout/DetailLayout';
import { useReturnResult } from '../../hooks/useScreenResult';
import { matchesSearch } from '../../utils/text';

/** Result: the ISO code of the chosen country. */
export default function CountryListScreen() {
  const { t, i18n } = useTranslation();
  const returnResult = useReturnResult();
  const [query, setQuery] = useState('');
  const countries = Object.entries(t('help.countries', { returnObjects: true }))
    .filter(([, name]) => matchesSearch(name, query))
    .sort(([, firstName], [, secondName]) => firstName.localeCompare(secondName, i18n.language));

  return (
    <DetailLayout title={t('abroad.chooseCountry')}>
      <SearchField label={t('abroad.countrySearch.label')} value={query} onChangeText={setQuery} />
      {countries.length === 0 ? (
        <StateMessage
          icon="earth-off"
          title={t('abroad.countrySearch.emptyTitle')}
          text={t('abroad.countrySearch.emptyText')}
        >
          <AbroadLineButton />
        </StateMessage>
      ) : (
        <RowGroup>
          {countries.map(([countryCode, name]) => (
            <ListRow key={countryCode} title={name} onPress={() => returnResult(countryCode)} />
          ))}
        </RowGroup>
      )}
    </DetailLayout>
  );
}
