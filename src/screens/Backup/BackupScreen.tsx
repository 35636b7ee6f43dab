import Screen from '../../components/Screen';

const BackupScreen = () => <Screen title="Backup" />;

export default BackupScreen;
