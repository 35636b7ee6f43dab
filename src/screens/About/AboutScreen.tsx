import Screen from '../../components/Screen';

const AboutScreen = () => <Screen title="About" />;

export default AboutScreen;
