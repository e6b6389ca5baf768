import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ChipRow from '../../components/common/ChipRow';
import FilterChip from '../../components/common/FilterChip';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import SearchField from '../../components/common/SearchField';
import StateMessage from '../../components/common/StateMessage';
import ThemedText from '../../components/common/ThemedText';
import DetailLayout from '../../components/layout/DetailLayout';
import { SPACING } from '../../config/theme';
import useCurrentCountry from '../../hooks/useCurrentCountry';
import { PHRASE_CATEGORIES } from '../../i18n/phrases';
import { findPhrases, getDefaultTargetLanguage, listTargetLanguages } from '../../utils/dictionary';

export default function DictionaryScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  const sourceLanguage = i18n.language;
  const defaultLanguage = getDefaultTargetLanguage({ countryCode: useCurrentCountry(), sourceLanguage });
  const [chosenLanguage, setChosenLanguage] = useState(null);
  const [category, setCategory] = useState(PHRASE_CATEGORIES[0]);
  const [query, setQuery] = useState('');
  const targetLanguage = chosenLanguage ?? defaultLanguage;
  const languages = [...new Set([defaultLanguage, ...listTargetLanguages(sourceLanguage)])];
  const phrases = findPhrases({ sourceLanguage, targetLanguage, category, query });

  return (
    <DetailLayout title={t('help.hub.dictionary.title')} isScrollable={false}>
      <SearchField
        label={t('help.dictionary.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <ChipRow>
        {languages.map(language => (
          <FilterChip
            key={language}
            variant="solid"
            label={t(`help.dictionary.languages.${language}`)}
            isSelected={language === targetLanguage}
            onPress={() => setChosenLanguage(language)}
          />
        ))}
      </ChipRow>
      {query.trim() === '' && (
        <ChipRow>
          {PHRASE_CATEGORIES.map(name => (
            <FilterChip
              key={name}
              label={t(`help.dictionary.categories.${name}`)}
              isSelected={name === category}
              onPress={() => setCategory(name)}
            />
          ))}
        </ChipRow>
      )}
      <ScrollView
        key={category}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        {phrases.length === 0 ? (
          <StateMessage
            icon="magnify-close"
            title={t('help.dictionary.emptyTitle')}
            text={t('help.dictionary.emptyText')}
            actionLabel={t('help.dictionary.showAll')}
            onAction={() => setQuery('')}
          />
        ) : (
          <RowGroup>
            {phrases.map(({ id, source, translation }) => (
              <ListRow
                key={id}
                title={source}
                onPress={() =>
                  navigation.navigate('Phrase', { source, translation, language: targetLanguage })
                }
              >
                <ThemedText color="primary" accessibilityLanguage={targetLanguage}>
                  {translation}
                </ThemedText>
              </ListRow>
            ))}
          </RowGroup>
        )}
      </ScrollView>
    </DetailLayout>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.page, marginBottom: SPACING.sm },
  list: { paddingHorizontal: SPACING.page, paddingTop: SPACING.sm },
});
