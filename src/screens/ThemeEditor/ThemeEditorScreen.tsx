import Screen from '../../components/Screen';

const ThemeEditorScreen = () => <Screen title="ThemeEditor" />;

export default ThemeEditorScreen;
