import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_COLUMN_WIDTH, SPACING } from '../constants/design';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useWindowLayout } from '../hooks/useWindowLayout';
import BackButton from './BackButton';
import ScreenMessages from './ScreenMessages';
import Text from './Text';

interface ScreenProps {
  title: string;
  /** A count or buttons at the end of the header. */
  headerAccessory?: ReactNode;
  /** The screen's main actions, search and filters. */
  bottomBar?: ReactNode;
  /** Aligns search and filters with the list above them. By default, a tablet's bar has a sheet's width. */
  isBarFullWidth?: boolean;
  children?: ReactNode;
}

/** The frame of every screen but the deck. It applies the safe-area insets, so children do not. */
const Screen = ({
  title,
  headerAccessory,
  bottomBar,
  isBarFullWidth = false,
  children,
}: ScreenProps) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isBarCentered = useWindowLayout().isTablet && !isBarFullWidth;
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
          <View style={[styles.barContent, isBarCentered && styles.centered]}>
            {bottomBar}
          </View>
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
  barContent: { gap: SPACING.small, paddingHorizontal: SPACING.gutter },
  centered: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
}));

export default Screen;
