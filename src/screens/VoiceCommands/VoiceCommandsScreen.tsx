import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SearchAddBar from '../../components/SearchAddBar';
import { SPACING } from '../../constants/design';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { selectVoiceCommands } from '../../store/voice/selectors';
import type { Action } from '../../types/action';
import { createId } from '../../utils/id';
import { filterByQuery } from '../../utils/text';
import CommandEditor from './CommandEditor';
import CommandListHeader from './CommandListHeader';
import CommandRow from './CommandRow';
import KeySuggestions from './KeySuggestions';
import type { CommandDraft } from './validateDraft';
import VoiceGuide from './VoiceGuide';

const VoiceCommandsScreen = () => {
  const { t } = useTranslation();
  const { isTablet, isLandscape } = useWindowLayout();
  const commands = useAppSelector(selectVoiceCommands);
  const [query, setQuery] = useState('');
  const [edit, setEdit] = useState<{ key: string; original: CommandDraft }>();
  const hasTwoPanes = isTablet || isLandscape;

  const startEdit = useCallback(
    (original: CommandDraft) => setEdit({ key: createId(), original }),
    [],
  );
  const createCommand = (action?: Action) => {
    setQuery('');
    startEdit({ id: createId(), phrase: '', action });
  };
  const guide = (
    <>
      <VoiceGuide />
      <KeySuggestions onSelect={createCommand} />
    </>
  );

  return (
    <Screen
      title={t('voice.title')}
      isBarFullWidth
      bottomBar={
        <SearchAddBar
          placeholder={t('voice.list.search')}
          query={query}
          addLabel={t('voice.list.create')}
          onQueryChange={setQuery}
          onAdd={createCommand}
        />
      }
    >
      <View style={styles.panes}>
        <FlatList
          data={filterByQuery(commands, query, ({ phrase }) => phrase)}
          renderItem={({ item }) => (
            <CommandRow command={item} onPress={startEdit} />
          )}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={styles.list}
          ListHeaderComponent={CommandListHeader}
          ListEmptyComponent={
            commands.length > 0 ? (
              <EmptyState
                icon={SearchX}
                title={t('voice.list.noMatchTitle')}
                message={t('voice.list.noMatchMessage')}
              />
            ) : (
              <EmptyState
                icon={MessageSquareQuote}
                tone="accent"
                title={t('voice.list.emptyTitle')}
                message={t('voice.list.emptyMessage')}
              />
            )
          }
          ListFooterComponent={hasTwoPanes ? null : guide}
          ListFooterComponentStyle={styles.footer}
        />
        {hasTwoPanes && (
          <ScrollContent
            style={styles.fill}
            contentContainerStyle={styles.guide}
          >
            {guide}
          </ScrollContent>
        )}
      </View>
      {edit && <CommandEditor key={edit.key} original={edit.original} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  list: {
    gap: SPACING.small,
    padding: SPACING.gutter,
    paddingTop: SPACING.tight,
  },
  footer: { gap: SPACING.section, marginTop: SPACING.card },
  guide: { paddingStart: SPACING.tight },
});

export default VoiceCommandsScreen;
