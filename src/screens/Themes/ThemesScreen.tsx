import Screen from '../../components/Screen';

const ThemesScreen = () => <Screen title="Themes" />;

export default ThemesScreen;
