import Screen from '../../components/Screen';

const LibraryScreen = () => <Screen title="Library" />;

export default LibraryScreen;
