// The browser preview's entry point. It hands App a stand-in for every native service.
import './compatibility';
import { StyleSheet, View } from 'react-native';
import { createRoot } from 'react-dom/client';
import { useTranslation } from 'react-i18next';
import App from '../../src/App';
import { i18n } from '../../src/i18n';
import { loadFonts } from './fonts';
import { previewServices } from './services';

const PreviewRoot = () => {
  // react-native-web resolves "start" and "end" styles from a dir prop, not from the direction style.
  const webProps = { dir: useTranslation(undefined, { i18n }).i18n.dir() };
  return (
    <View {...webProps} style={styles.root}>
      <App services={previewServices} />
    </View>
  );
};

const styles = StyleSheet.create({ root: { flex: 1 } });

loadFonts().then(() =>
  createRoot(document.getElementById('root')!).render(<PreviewRoot />),
);
