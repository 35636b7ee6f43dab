import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Menu from 'lucide-react-native/icons/menu';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useComputerQuery } from '../../hooks/useComputerQuery';
import { describeFailure } from '../../i18n/describeFailure';
import { selectVisiblePanes } from '../../store/deck/selectors';
import type { Layout } from '../../types/layout';
import { createLayoutFromMenus } from '../../utils/layouts/menuLayout';

interface MenuDraftLoaderProps {
  bundleId: string;
  onLoad(draft: Layout): void;
}

/** Reads an app's menus from the computer and drafts a layout from them. */
const MenuDraftLoader = ({ bundleId, onLoad }: MenuDraftLoaderProps) => {
  const { t } = useTranslation();
  const { result, reload } = useComputerQuery('menus', bundleId);
  const paneApp = useAppSelector(selectVisiblePanes).find(
    pane => pane.app?.bundleId === bundleId,
  )?.app;
  const draft = useMemo(
    () => (result?.ok ? createLayoutFromMenus(result.data) : null),
    [result],
  );
  const isEmpty = draft?.controls.length === 0;
  const isLoading = !isEmpty && result?.ok !== false;

  useEffect(() => {
    if (draft && !isEmpty) {
      onLoad(draft);
    }
  }, [draft, isEmpty, onLoad]);

  const handleStartEmpty = () =>
    onLoad(
      createLayoutFromMenus({
        app: paneApp ?? { bundleId, name: bundleId },
        items: [],
      }),
    );

  return (
    <Screen
      title={t('layoutEditor.menus.title')}
      bottomBar={
        <ButtonRow>
          <Button
            variant="outlined"
            label={t('layoutEditor.menus.startEmpty')}
            onPress={handleStartEmpty}
          />
          <Button
            label={t('common.retry')}
            isDisabled={isLoading}
            onPress={reload}
          />
        </ButtonRow>
      }
    >
      <ScrollContent contentContainerStyle={styles.content}>
        {isLoading && (
          <LoadingState message={t('layoutEditor.menus.loading')} />
        )}
        {isEmpty && (
          <EmptyState
            icon={Menu}
            title={t('layoutEditor.menus.emptyTitle')}
            message={t('layoutEditor.menus.emptyMessage')}
          />
        )}
        {result?.ok === false && (
          <EmptyState
            icon={CircleAlert}
            tone="warning"
            title={t('layoutEditor.menus.failed')}
            message={describeFailure(t, result)}
          />
        )}
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});

export default MenuDraftLoader;
