import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/design';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { MIN_MULTI_COLUMN_WIDTH } from './Columns';
import ScrollContent from './ScrollContent';

interface SummaryLayoutProps {
  /** An element with flexGrow fills the height of its pane. */
  summary: ReactNode;
  children: ReactNode;
}

/** Shows `summary` above the scrolling children or, in a wide window, in its own pane beside them. */
const SummaryLayout = ({ summary, children }: SummaryLayoutProps) => {
  const isWide = useWindowLayout().width >= MIN_MULTI_COLUMN_WIDTH;
  return (
    <View style={styles.panes}>
      {isWide && (
        <ScrollContent
          style={styles.pane}
          contentContainerStyle={styles.summary}
        >
          {summary}
        </ScrollContent>
      )}
      <ScrollContent
        style={styles.pane}
        contentContainerStyle={isWide && styles.details}
      >
        {!isWide && summary}
        {children}
      </ScrollContent>
    </View>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  summary: { flexGrow: 1, paddingEnd: SPACING.section / 2 },
  details: { paddingStart: SPACING.section / 2 },
});

export default SummaryLayout;
