import { fireEvent, render, screen } from '@testing-library/react-native';
import NativeVideoPlayer from './NativeVideoPlayer';

jest.mock('react-native-video', () => 'Video');

const props = {
  uri: 'file:///ad.mp4',
  isMuted: true,
  onEnd: jest.fn(),
  onError: jest.fn(),
};

test("plays muted, without interrupting the user's audio", () => {
  render(<NativeVideoPlayer {...props} />);

  expect(screen.root.props).toMatchObject({
    source: { uri: props.uri },
    muted: true,
    mixWithOthers: 'mix',
  });
});

test.each(['onEnd', 'onError'])('reports %s', eventName => {
  render(<NativeVideoPlayer {...props} />);

  fireEvent(screen.root, eventName);

  expect(props[eventName]).toHaveBeenCalledTimes(1);
});
