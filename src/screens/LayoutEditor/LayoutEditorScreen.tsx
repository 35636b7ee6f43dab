import Screen from '../../components/Screen';

const LayoutEditorScreen = () => <Screen title="LayoutEditor" />;

export default LayoutEditorScreen;
