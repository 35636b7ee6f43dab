import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectScenes } from '../../store/connection/selectors';
import { selectMacros } from '../../store/macros/selectors';
import { selectPlugins } from '../../store/plugins/selectors';
import type { DescriptionContext } from './describeAction';

export function useDescriptionContext(): DescriptionContext {
  return {
    t: useTranslation().t,
    macros: useAppSelector(selectMacros),
    plugins: useAppSelector(selectPlugins),
    scenes: useAppSelector(selectScenes),
  };
}
