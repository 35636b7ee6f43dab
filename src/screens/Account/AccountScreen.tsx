import Screen from '../../components/Screen';

const AccountScreen = () => <Screen title="Account" />;

export default AccountScreen;
