import Screen from '../../components/Screen';

const WidgetsScreen = () => <Screen title="Widgets" />;

export default WidgetsScreen;
