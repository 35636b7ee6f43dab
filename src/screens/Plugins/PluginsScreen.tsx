import Screen from '../../components/Screen';

const PluginsScreen = () => <Screen title="Plugins" />;

export default PluginsScreen;
