import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import StripCreativeView from './StripCreativeView';
import { useStripCreative } from './useStripCreative';

interface AdStripProps {
  /** The ad's rectangle. By default it fills its parent. */
  style?: StyleProp<ViewStyle>;
  /** Takes the rectangle while there is no ad. Without children, the strip then takes no space. */
  children?: ReactNode;
}

const AdStrip = ({ style = styles.fill, children }: AdStripProps) => {
  const creative = useStripCreative();
  if (!creative && !children) {
    return null;
  }
  return (
    <View style={style}>
      {creative ? <StripCreativeView creative={creative} /> : children}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default AdStrip;
