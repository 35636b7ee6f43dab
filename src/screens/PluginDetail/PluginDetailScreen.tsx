import Screen from '../../components/Screen';

const PluginDetailScreen = () => <Screen title="PluginDetail" />;

export default PluginDetailScreen;
