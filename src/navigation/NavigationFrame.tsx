import { useMemo, type ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import SheetProvider from '../components/SheetProvider';
import ToastProvider from '../components/ToastProvider';
import { useIsRightToLeft } from '../hooks/useIsRightToLeft';
import { useTokens } from '../hooks/useTokens';

interface NavigationFrameProps {
  children: ReactNode;
}

/** Applies the theme and the language's direction to the screens, sheets and status bar. */
const NavigationFrame = ({ children }: NavigationFrameProps) => {
  const { colors, isDark } = useTokens();
  const direction = useIsRightToLeft() ? 'rtl' : 'ltr';
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  return (
    <View
      style={[styles.frame, { direction, backgroundColor: colors.background }]}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <NavigationContainer theme={navigationTheme} direction={direction}>
        <ToastProvider>
          <SheetProvider>{children}</SheetProvider>
        </ToastProvider>
      </NavigationContainer>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1 },
});

export default NavigationFrame;
