import Screen from '../../components/Screen';

const SettingsScreen = () => <Screen title="Settings" />;

export default SettingsScreen;
