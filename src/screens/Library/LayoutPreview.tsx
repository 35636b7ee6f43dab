import { startTransition, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ControlGrid from '../../components/controls/ControlGrid';
import type { Size } from '../../types/common';
import type { Layout } from '../../types/layout';
import LayoutThumbnail from './LayoutThumbnail';

interface LayoutPreviewProps extends Size {
  layout: Layout;
}

/** A large card's controls. A faint thumbnail precedes them, so that search results do not wait for hundreds of keys. */
const LayoutPreview = ({ layout, ...size }: LayoutPreviewProps) => {
  const [renderedLayout, setRenderedLayout] = useState<Layout | null>(null);
  const isPending = renderedLayout !== layout;

  // useDeferredValue would not defer here, because the list already renders from a deferred query.
  useEffect(() => startTransition(() => setRenderedLayout(layout)), [layout]);

  return (
    <View aria-hidden style={size}>
      {renderedLayout && (
        // A change of flattening would move every key to another native parent.
        <View collapsable={false} style={isPending && styles.hidden}>
          <ControlGrid layout={renderedLayout} {...size} mode="static" />
        </View>
      )}
      {isPending && (
        <View testID="preview-placeholder" style={styles.placeholder}>
          <LayoutThumbnail layout={layout} {...size} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  placeholder: { position: 'absolute', opacity: 0.3 },
});

export default LayoutPreview;
