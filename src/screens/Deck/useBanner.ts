import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import Pointer from 'lucide-react-native/icons/pointer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unlink from 'lucide-react-native/icons/unlink';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import type { BannerContent } from '../../components/HeaderBanner';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { describeFailure } from '../../i18n/describeFailure';
import { selectActiveComputer } from '../../store/computers/selectors';
import {
  selectConnectionState,
  selectIsOnWifi,
  selectScenes,
} from '../../store/connection/selectors';
import { connectToActiveComputer } from '../../store/connection/thunks';
import { stopMacro } from '../../store/deck/runAction';
import {
  selectDeckMessage,
  selectFocusedPane,
} from '../../store/deck/selectors';
import { usePaneCommands } from './useDeckCommands';

function useConnectionBanner(): BannerContent | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const connection = useAppSelector(selectConnectionState);
  const isOnWifi = useAppSelector(selectIsOnWifi);
  const name = useAppSelector(state => selectActiveComputer(state)?.name ?? '');
  if (connection.status === 'connected') {
    return null;
  }
  if (connection.status !== 'reconnecting') {
    return { tone: 'blue', icon: Wifi, message: t('deck.connecting') };
  }
  const retry = {
    label: t('deck.retryNow'),
    onPress: () => dispatch(connectToActiveComputer()),
  };
  switch (connection.failure) {
    case 'unknownPairing':
      return {
        tone: 'red',
        icon: Unlink,
        message: t('deck.unknownPairing', { name }),
        action: {
          label: t('deck.pairAgain'),
          onPress: () => navigation.navigate('Pairing'),
        },
      };
    case 'unsupportedVersion':
      return {
        tone: 'red',
        icon: RefreshCw,
        message: t('deck.unsupportedVersion', { name }),
        action: retry,
      };
    default:
      return {
        tone: 'warning',
        icon: WifiOff,
        message: t('deck.reconnecting'),
        detail: isOnWifi ? undefined : t('deck.noWifi'),
        action: retry,
      };
  }
}

function useMessageBanner(): BannerContent | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const message = useAppSelector(selectDeckMessage);
  const macros = useAppSelector(state => state.macros);
  // OBS always has a scene, so an empty list means that it is unreachable.
  const isObsReachable = useAppSelector(
    state => selectScenes(state).length > 0,
  );
  const { edit } = usePaneCommands(useAppSelector(selectFocusedPane));
  switch (message?.kind) {
    case undefined:
      return null;
    case 'failure':
      return {
        tone: 'red',
        icon: CircleAlert,
        message: describeFailure(t, message.failure),
      };
    case 'holdToConfirm':
      return {
        tone: 'blue',
        icon: Pointer,
        message: t('deck.holdToConfirm', { label: message.label }),
      };
    case 'macroRunning':
      return {
        tone: 'blue',
        icon: Hourglass,
        message: t('deck.macroRunning', {
          name: macros[message.macroId]?.name,
        }),
        action: {
          label: t('deck.stop'),
          onPress: () => dispatch(stopMacro(message.macroId)),
        },
      };
    case 'defect':
      return {
        tone: 'blue',
        icon: Info,
        message:
          message.defect === 'noScene' && !isObsReachable
            ? t('deck.obsUnreachable')
            : t(`deck.defectMessage.${message.defect}`),
        action:
          message.defect === 'noScene'
            ? undefined
            : { label: t('common.edit'), onPress: edit.onSelect },
      };
  }
}

/** Returns the message that replaces the header, if there is one. The connection's has priority. */
export function useBanner(): BannerContent | null {
  const connectionBanner = useConnectionBanner();
  const messageBanner = useMessageBanner();
  return connectionBanner ?? messageBanner;
}
