import Screen from '../../components/Screen';

const VoiceCommandsScreen = () => <Screen title="VoiceCommands" />;

export default VoiceCommandsScreen;
