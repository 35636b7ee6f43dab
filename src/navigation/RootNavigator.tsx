import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useAppSelector } from '../hooks/useAppSelector';
import AboutScreen from '../screens/About/AboutScreen';
import AccountScreen from '../screens/Account/AccountScreen';
import BackupScreen from '../screens/Backup/BackupScreen';
import DeckScreen from '../screens/Deck/DeckScreen';
import LayoutEditorScreen from '../screens/LayoutEditor/LayoutEditorScreen';
import LibraryScreen from '../screens/Library/LibraryScreen';
import MacroEditorScreen from '../screens/MacroEditor/MacroEditorScreen';
import MacrosScreen from '../screens/Macros/MacrosScreen';
import PairingScreen from '../screens/Pairing/PairingScreen';
import PluginDetailScreen from '../screens/PluginDetail/PluginDetailScreen';
import PluginsScreen from '../screens/Plugins/PluginsScreen';
import ScreensaverScreen from '../screens/Screensaver/ScreensaverScreen';
import SettingsScreen from '../screens/Settings/SettingsScreen';
import ThemeEditorScreen from '../screens/ThemeEditor/ThemeEditorScreen';
import ThemesScreen from '../screens/Themes/ThemesScreen';
import VoiceCommandsScreen from '../screens/VoiceCommands/VoiceCommandsScreen';
import WidgetsScreen from '../screens/Widgets/WidgetsScreen';
import { selectComputers } from '../store/computers/selectors';
import type { RouteParameters } from '../types/navigation';

const Stack = createNativeStackNavigator<RouteParameters>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = { headerShown: false };
const DECK_OPTIONS: NativeStackNavigationOptions = {
  animation: 'fade',
  gestureEnabled: false,
};
const SCREENSAVER_OPTIONS: NativeStackNavigationOptions = {
  ...DECK_OPTIONS,
  autoHideHomeIndicator: true,
};

/** On iOS, a horizontal drag inside these screens would also swipe back. */
const DRAG_SURFACE_OPTIONS: NativeStackNavigationOptions = {
  gestureEnabled: false,
};

const RootNavigator = () => {
  const isPaired = useAppSelector(state => selectComputers(state).length > 0);
  return (
    <Stack.Navigator
      initialRouteName={isPaired ? 'Deck' : 'Pairing'}
      screenOptions={SCREEN_OPTIONS}
    >
      <Stack.Screen name="Pairing" component={PairingScreen} />
      <Stack.Screen name="Deck" component={DeckScreen} options={DECK_OPTIONS} />
      <Stack.Screen
        name="Screensaver"
        component={ScreensaverScreen}
        options={SCREENSAVER_OPTIONS}
      />
      <Stack.Screen name="Library" component={LibraryScreen} />
      <Stack.Screen
        name="LayoutEditor"
        component={LayoutEditorScreen}
        options={DRAG_SURFACE_OPTIONS}
      />
      <Stack.Screen name="Macros" component={MacrosScreen} />
      <Stack.Screen name="MacroEditor" component={MacroEditorScreen} />
      <Stack.Screen name="Themes" component={ThemesScreen} />
      <Stack.Screen
        name="ThemeEditor"
        component={ThemeEditorScreen}
        options={DRAG_SURFACE_OPTIONS}
      />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="VoiceCommands" component={VoiceCommandsScreen} />
      <Stack.Screen name="Widgets" component={WidgetsScreen} />
      <Stack.Screen name="Plugins" component={PluginsScreen} />
      <Stack.Screen name="PluginDetail" component={PluginDetailScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
};

export default RootNavigator;
