import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Coffee from 'lucide-react-native/icons/coffee';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Video from 'lucide-react-native/icons/video';
import { buildControl } from '../../../../test/builders';
import { CONTROLS } from '../../../../test/deckLayouts';
import { i18n } from '../../../i18n';
import { describeKey, RESTING_KEY_STATUS } from './keyAppearance';

const t = i18n.getFixedT('en');

test.each([
  ['on', MicOff, 'alertKey'],
  ['off', Mic, 'key'],
  ['unknown', Mic, 'key'],
] as const)(
  'a mute key that is %s shows the state of the microphone',
  (state, icon, faceName) => {
    expect(
      describeKey(t, CONTROLS.muteKey, { ...RESTING_KEY_STATUS, state }),
    ).toMatchObject({ icon, faceName });
  },
);

test.each([
  ['WEBCAM', Video],
  ['Cámara 2', Video],
  ['Starting screen', Clapperboard],
  ['Be right back', Coffee],
  ['Weekend', undefined],
])(
  'the scene "%s" gives its key a label and a fitting icon',
  (sceneName, icon) => {
    const key = buildControl({
      action: { kind: 'scene', payload: { sceneIndex: 0 } },
    });
    expect(
      describeKey(t, key, { ...RESTING_KEY_STATUS, sceneName }),
    ).toMatchObject({ label: sceneName, icon });
  },
);
