import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/design';
import { createThemedStyles } from '../hooks/createThemedStyles';
import BackButton from './BackButton';
import ScreenMessages from './ScreenMessages';
import Text from './Text';

interface ScreenProps {
  title: string;
  /** A count or buttons at the end of the header. */
  headerAccessory?: ReactNode;
  /** The screen's main actions, search and filters. */
  bottomBar?: ReactNode;
  children?: ReactNode;
}

/** Wide enough for all of the library's filters, which would otherwise be cut off mid-screen. */
const MAX_BAR_WIDTH = 1000;

/** The frame of every screen but the deck. It applies the safe-area insets, so children do not. */
const Screen = ({
  title,
  headerAccessory,
  bottomBar,
  children,
}: ScreenProps) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View
        style={[
          styles.content,
          sideInsets,
          { paddingTop: insets.top },
          !bottomBar && { marginBottom: insets.bottom },
        ]}
      >
        <View style={styles.header}>
          {navigation.canGoBack() && <BackButton onPress={navigation.goBack} />}
          <View style={styles.title}>
            {title !== '' && (
              <Text role="heading" variant="title" numberOfLines={1}>
                {title}
              </Text>
            )}
          </View>
          {headerAccessory}
        </View>
        <View style={styles.content}>{children}</View>
        <ScreenMessages />
      </View>
      {bottomBar && (
        <View
          style={[
            styles.bar,
            sideInsets,
            { paddingBottom: Math.max(insets.bottom, SPACING.gap) },
          ]}
        >
          <View style={styles.barContent}>{bottomBar}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.gutter,
  },
  title: { flex: 1, flexDirection: 'row', marginEnd: SPACING.small },
  bar: {
    paddingTop: SPACING.gap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.sheet,
  },
  barContent: {
    width: '100%',
    maxWidth: MAX_BAR_WIDTH,
    alignSelf: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
  },
}));

export default Screen;
