import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../platform';

const NativeGradient = (props: GradientProps) => <LinearGradient {...props} />;

export default NativeGradient;
