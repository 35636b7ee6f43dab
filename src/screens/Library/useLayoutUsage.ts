import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { describeLayoutApps } from '../../i18n/describeLayout';
import {
  selectBuiltInLayouts,
  selectReplacingLayout,
} from '../../store/layouts/selectors';
import type { Layout } from '../../types/layout';
import { getAppPatterns } from '../../utils/layouts/layoutSelection';

interface LayoutUsage {
  text: string;
  tone: 'accent' | 'warning' | 'secondary';
  /** A user layout has taken over an app of this built-in layout. */
  isReplaced: boolean;
}

/** Describes which apps use the layout. */
export function useLayoutUsage(layout: Layout): LayoutUsage {
  const { t } = useTranslation();
  const builtInLayouts = useAppSelector(selectBuiltInLayouts);
  const replacement = useAppSelector(state =>
    selectReplacingLayout(state, layout),
  );
  if (replacement) {
    return {
      text: t('layouts.usage.replaced', { name: replacement.name }),
      tone: 'warning',
      isReplaced: true,
    };
  }
  return {
    text: describeLayoutApps(t, layout, builtInLayouts),
    tone: getAppPatterns(layout).length > 0 ? 'accent' : 'secondary',
    isReplaced: false,
  };
}
