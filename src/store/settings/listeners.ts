import { i18n } from '../../i18n';
import type { Unsubscribe } from '../../types/common';
import { selectDeviceLanguage, selectLocale } from '../../utils/language';
import { observeState } from '../observeState';
import type { ListenerContext } from '../types';

export function startListeners({
  store,
  services,
}: ListenerContext): Unsubscribe[] {
  return [
    observeState(
      store,
      state => state.settings.language,
      language => {
        const languageTags = services.device.getLanguageTags();
        i18n.changeLanguage(
          selectLocale(
            language ?? selectDeviceLanguage(languageTags),
            languageTags,
          ),
        );
      },
    ),
  ];
}
