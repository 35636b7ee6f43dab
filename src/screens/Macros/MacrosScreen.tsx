import Screen from '../../components/Screen';

const MacrosScreen = () => <Screen title="Macros" />;

export default MacrosScreen;
