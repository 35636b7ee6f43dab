import Video from 'react-native-video';
import type { VideoPlayerProps } from '../platform';

const NativeVideoPlayer = ({
  uri,
  isMuted,
  onEnd,
  onError,
  style,
}: VideoPlayerProps) => (
  <Video
    source={{ uri }}
    muted={isMuted}
    resizeMode="contain"
    mixWithOthers="mix"
    onEnd={onEnd}
    onError={onError}
    style={style}
  />
);

export default NativeVideoPlayer;
