import { StyleSheet, View } from 'react-native';

interface KnobPointerProps {
  capDiameter: number;
  color: string;
}

/** The mark at the top of a knob's cap. Its parent covers the cap and rotates. */
const KnobPointer = ({ capDiameter, color }: KnobPointerProps) => {
  const width = Math.max(capDiameter * 0.04, 1.5);
  return (
    <View
      style={[
        styles.pointer,
        {
          width,
          height: capDiameter * 0.115,
          marginTop: capDiameter * 0.07,
          borderRadius: width / 2,
          backgroundColor: color,
        },
      ]}
    />
  );
};

const styles = StyleSheet.create({
  pointer: { alignSelf: 'center' },
});

export default KnobPointer;
