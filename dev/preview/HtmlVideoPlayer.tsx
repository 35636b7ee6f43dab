import { View } from 'react-native';
import type { VideoPlayerProps } from '../../src/services/platform';

const HtmlVideoPlayer = ({
  uri,
  isMuted,
  onEnd,
  onError,
  style,
}: VideoPlayerProps) => (
  <View style={style}>
    <video
      src={uri}
      muted={isMuted}
      autoPlay
      playsInline
      width="100%"
      height="100%"
      onEnded={onEnd}
      onError={onError}
    />
  </View>
);

export default HtmlVideoPlayer;
