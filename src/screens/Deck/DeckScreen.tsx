import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import { SPACING } from '../../constants/design';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectFrontApp,
  selectIsConnected,
} from '../../store/connection/selectors';
import { runAction } from '../../store/deck/runAction';
import {
  selectFallbackLayout,
  selectLayoutForApp,
} from '../../store/layouts/selectors';
import type { ScreenProps } from '../../types/navigation';

const DeckScreen = ({ navigation }: ScreenProps<'Deck'>) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const frontApp = useAppSelector(selectFrontApp);
  const isConnected = useAppSelector(selectIsConnected);
  const layout = useAppSelector(
    state =>
      selectLayoutForApp(state, frontApp?.bundleId ?? '') ??
      selectFallbackLayout(state),
  );
  return (
    <Screen title={frontApp?.name ?? layout.name}>
      {isConnected ? (
        <View testID="connection-dot" style={styles.dot} />
      ) : (
        <Notice message={t('deck.reconnecting')} />
      )}
      <View style={styles.keys}>
        {layout.controls.map(({ id, label, action }) => (
          <Button
            key={id}
            label={label}
            isDisabled={!isConnected}
            onPress={() => action && dispatch(runAction(action))}
          />
        ))}
        <Button
          variant="outlined"
          label="Layouts"
          onPress={() => navigation.navigate('Library')}
        />
        <Button
          variant="outlined"
          label="Themes"
          onPress={() => navigation.navigate('Themes')}
        />
        <Button
          variant="outlined"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  dot: { width: SPACING.small, height: SPACING.small },
  keys: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.gap,
    padding: SPACING.gutter,
  },
});

export default DeckScreen;
