import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useTokens } from '../../../hooks/useTokens';
import type { ControlFrameProps } from '../controlProps';
import { describeKey, RESTING_KEY_STATUS } from './keyAppearance';
import KeyFace from './KeyFace';
import { calculateKeyOutline } from './keyOutline';

const StaticKey = (frame: ControlFrameProps) => {
  const { control, width, height } = frame;
  const { t } = useTranslation();
  const { shape } = useTokens().theme;
  return (
    <View style={[styles.cell, { width, height }]}>
      <KeyFace
        appearance={describeKey(t, control, RESTING_KEY_STATUS)}
        outline={calculateKeyOutline(shape, frame)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center' },
});

export default StaticKey;
