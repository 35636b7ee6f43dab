import { StyleSheet, View, type ViewProps } from 'react-native';
import {
  GestureDetector,
  type ManualGesture,
} from 'react-native-gesture-handler';
import type { ControlProps } from './controlProps';

interface TouchTargetProps extends ViewProps {
  controlProps: ControlProps;
  gesture: ManualGesture;
}

/** The one view of a control that receives touches and that a screen reader sees. It is never transformed. */
const TouchTarget = ({
  controlProps: { control, width, height, touchMargin = 0, isDisabled },
  gesture,
  children,
  ...accessibilityProps
}: TouchTargetProps) => (
  <GestureDetector gesture={gesture}>
    <View
      accessible
      aria-label={control.label}
      aria-disabled={isDisabled}
      testID={`control-${control.id}`}
      {...accessibilityProps}
      style={[
        styles.target,
        {
          width: width + touchMargin * 2,
          height: height + touchMargin * 2,
          margin: -touchMargin,
        },
      ]}
    >
      {children}
    </View>
  </GestureDetector>
);

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-only',
  },
});

export default TouchTarget;
