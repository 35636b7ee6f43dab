import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useUndoToast } from '../../hooks/useUndoToast';
import { showLayoutInPane } from '../../store/deck/slice';
import {
  commitLayout,
  discardLayout,
  reinstateBuiltInLayout,
} from '../../store/layouts/thunks';
import type { PaneIndex } from '../../types/deck';
import type { Layout } from '../../types/layout';
import type { ScreenProps } from '../../types/navigation';
import type { ComputerApp } from '../../types/query';
import { assignApp } from '../../utils/layouts/layoutApps';
import {
  createEmptyLayout,
  duplicateLayout,
} from '../../utils/layouts/layoutDrafts';
import { isLayoutForApp } from '../../utils/layouts/layoutSelection';

export interface LibraryCommands {
  createLayout(): void;
  showLayout(layout: Layout, paneIndex: PaneIndex): void;
  editLayout(layout: Layout): void;
  editDuplicate(layout: Layout): void;
  assignLayout(layout: Layout, app: ComputerApp): void;
  reinstateLayout(layout: Layout): void;
  deleteLayout(layout: Layout): void;
}

export function useLibraryCommands(
  navigation: ScreenProps<'Library'>['navigation'],
): LibraryCommands {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();

  return useMemo(() => {
    const reinstateLayout = (layout: Layout) =>
      showUndoToast(
        t('layouts.reinstated', { name: layout.name }),
        dispatch(reinstateBuiltInLayout(layout)),
      );

    return {
      createLayout: () =>
        navigation.navigate('LayoutEditor', {
          draft: createEmptyLayout(t('layouts.create')),
        }),
      showLayout({ id }, paneIndex) {
        dispatch(showLayoutInPane({ layoutId: id, paneIndex }));
        navigation.popTo('Deck');
      },
      editLayout: ({ id }) =>
        navigation.navigate('LayoutEditor', { layoutId: id }),
      editDuplicate: layout =>
        navigation.navigate('LayoutEditor', {
          draft: duplicateLayout(
            layout,
            t('common.copyName', { name: layout.name }),
          ),
        }),
      assignLayout(layout, app) {
        if (layout.builtIn && isLayoutForApp(layout, app.bundleId)) {
          reinstateLayout(layout);
          return;
        }
        // A built-in layout cannot change, so the app gets a copy and the original keeps its own apps.
        const owner = layout.builtIn
          ? {
              ...duplicateLayout(
                layout,
                t('common.copyName', { name: layout.name }),
              ),
              appBundleIds: [],
            }
          : layout;
        showUndoToast(
          t('layouts.assigned', { app: app.name, name: owner.name }),
          dispatch(commitLayout(assignApp(owner, app))),
        );
      },
      reinstateLayout,
      deleteLayout: layout =>
        showUndoToast(
          t('common.deleted', { name: layout.name }),
          dispatch(discardLayout(layout)),
        ),
    };
  }, [t, dispatch, showUndoToast, navigation]);
}
