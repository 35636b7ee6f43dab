import { act, fireEvent, screen } from '@testing-library/react-native';
import { openAccountStore } from '../../../test/accountStore';
import { renderInApp } from '../../../test/renderInApp';
import { SECOND_MS } from '../../constants/time';
import type { VideoPlayerProps } from '../../services/platform';
import FullscreenAd from './FullscreenAd';

const IDLE_SECONDS = 30;

const VideoPlayer = jest.fn((_props: VideoPlayerProps) => null);
const getVideoProps = () => VideoPlayer.mock.lastCall![0];
const isAdVisible = () => screen.queryByTestId('fullscreen-ad') !== null;

function advanceSeconds(seconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * SECOND_MS));
}

async function renderConnectedDeck() {
  const app = await openAccountStore({ hasTrialEnded: true }, { VideoPlayer });
  app.computer.connect();
  await renderInApp(<FullscreenAd />, app);
  return {
    ...app,
    turnStateOn: (stateKey: string) =>
      act(() =>
        app.computer.sendMessage({ t: 'state', values: { [stateKey]: true } }),
      ),
  };
}

beforeEach(() => jest.useFakeTimers());

describe('an ad on an idle deck', () => {
  let deck: Awaited<ReturnType<typeof renderConnectedDeck>>;

  beforeEach(async () => {
    deck = await renderConnectedDeck();
    await advanceSeconds(IDLE_SECONDS);
    expect(isAdVisible()).toBe(true);
  });

  test('is muted until the user turns the sound on', () => {
    expect(getVideoProps().isMuted).toBe(true);

    fireEvent.press(screen.getByLabelText('Turn sound on'));

    expect(getVideoProps().isMuted).toBe(false);
  });

  test('can be closed after 5 s', async () => {
    await advanceSeconds(4.9);
    expect(screen.queryByText('Close')).toBeNull();

    await advanceSeconds(0.1);
    fireEvent.press(screen.getByText('Close'));

    expect(isAdVisible()).toBe(false);
  });

  test('closes when its video fails', () => {
    act(() => getVideoProps().onError());

    expect(isAdVisible()).toBe(false);
  });

  test('closes when a call starts', () => {
    deck.turnStateOn('zoom.inMeeting');

    expect(isAdVisible()).toBe(false);
  });

  test('is not followed by another one', async () => {
    act(() => getVideoProps().onEnd());

    await advanceSeconds(20 * 60);

    expect(isAdVisible()).toBe(false);
  });
});

describe('no ad opens', () => {
  test('while a control is held', async () => {
    (await renderConnectedDeck()).runtime.activity.beginActivity();

    await advanceSeconds(2 * IDLE_SECONDS);

    expect(isAdVisible()).toBe(false);
  });

  test.each(['obs.streaming', 'obs.recording', 'zoom.inMeeting'])(
    'while %s is true',
    async stateKey => {
      (await renderConnectedDeck()).turnStateOn(stateKey);

      await advanceSeconds(2 * IDLE_SECONDS);

      expect(isAdVisible()).toBe(false);
    },
  );

  test("while the computer's state is unknown", async () => {
    const { computer } = await renderConnectedDeck();
    act(() => computer.disconnect());

    await advanceSeconds(2 * IDLE_SECONDS);

    expect(isAdVisible()).toBe(false);
  });

  test('when the user touches the deck while it loads', async () => {
    const { ads, runtime } = await renderConnectedDeck();
    const creative = await ads.loadFullscreen();
    ads.loadFullscreen = async () => {
      runtime.activity.recordInteraction();
      return creative;
    };

    await advanceSeconds(IDLE_SECONDS);

    expect(isAdVisible()).toBe(false);
  });

  test('and none is counted when the provider has none', async () => {
    const { ads, store } = await renderConnectedDeck();
    ads.hasAds = false;

    await advanceSeconds(IDLE_SECONDS);

    expect(isAdVisible()).toBe(false);
    expect(store.getState().adState.fullscreenShownToday).toBe(0);
  });
});
