import Screen from '../../components/Screen';

const ScreensaverScreen = () => <Screen title="Screensaver" />;

export default ScreensaverScreen;
