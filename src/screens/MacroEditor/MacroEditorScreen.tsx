import Screen from '../../components/Screen';

const MacroEditorScreen = () => <Screen title="MacroEditor" />;

export default MacroEditorScreen;
