import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectLayoutById } from '../../store/layouts/selectors';
import type { Layout } from '../../types/layout';
import type { ScreenProps } from '../../types/navigation';
import {
  createEmptyLayout,
  duplicateLayout,
} from '../../utils/layouts/layoutDrafts';
import Editor from './Editor';
import MenuDraftLoader from './MenuDraftLoader';

const LayoutEditorScreen = ({
  route: { params },
}: ScreenProps<'LayoutEditor'>) => {
  const { t } = useTranslation();
  const storedLayout = useAppSelector(state =>
    'layoutId' in params ? selectLayoutById(state, params.layoutId) : undefined,
  );
  const [menuDraft, setMenuDraft] = useState<Layout | null>(null);
  const [routeDraft] = useState(() => {
    const layout =
      'draft' in params
        ? params.draft
        : storedLayout ?? createEmptyLayout(t('layouts.create'));
    return layout.builtIn
      ? duplicateLayout(
          layout,
          t('layoutEditor.ownCopyName', { name: layout.name }),
        )
      : layout;
  });

  return 'menusOfBundleId' in params && !menuDraft ? (
    <MenuDraftLoader bundleId={params.menusOfBundleId} onLoad={setMenuDraft} />
  ) : (
    <Editor initialLayout={menuDraft ?? routeDraft} isNew={!storedLayout} />
  );
};

export default LayoutEditorScreen;
