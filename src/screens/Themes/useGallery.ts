import {
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectActiveTheme,
  selectAllThemes,
} from '../../store/themes/selectors';
import { filterThemes, type GalleryFilter } from './galleryRows';

export type Gallery = ReturnType<typeof useGallery>;

/** Holds the gallery's search, filter and previewed theme. */
export function useGallery() {
  const { t } = useTranslation();
  const themes = useAppSelector(selectAllThemes);
  const activeTheme = useAppSelector(selectActiveTheme);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const [filter, setFilter] = useState<GalleryFilter>('all');
  const [previewedId, setPreviewedId] = useState(activeTheme.id);
  const visibleThemes = useMemo(
    () => filterThemes(t, themes, deferredQuery, filter),
    [t, themes, deferredQuery, filter],
  );
  const previewedTheme =
    themes.find(({ id }) => id === previewedId) ?? activeTheme;

  const showAll = useCallback(() => {
    setQuery('');
    setFilter('all');
  }, []);

  // The editor applies a new theme, which the earlier search could hide.
  useEffect(() => {
    showAll();
    setPreviewedId(activeTheme.id);
  }, [activeTheme.id, showAll]);

  /** Previews the visible theme that is `offset` positions away, wrapping around at both ends. */
  const stepPreview = (offset: 1 | -1) => {
    const index = visibleThemes.indexOf(previewedTheme);
    const nextIndex =
      index === -1 ? 0 : (index + offset) % visibleThemes.length;
    setPreviewedId(visibleThemes.at(nextIndex)?.id ?? previewedId);
  };

  return {
    activeTheme,
    previewedTheme,
    visibleThemes,
    // A search or a filter leaves few themes in each family, so headings would leave gaps.
    hasHeadings: deferredQuery === '' && ['all', 'yours'].includes(filter),
    query,
    filter,
    setQuery,
    setFilter,
    setPreviewedId,
    showAll,
    stepPreview,
  };
}
