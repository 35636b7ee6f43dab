import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderInApp } from '../../../test/renderInApp';
import { buildVoiceCommand } from '../../../test/widgetBuilders';
import { setMicrophonePermission } from '../../store/voice/sessionSlice';
import { saveVoiceCommand } from '../../store/voice/slice';
import MicButton from './MicButton';

test.each([
  ['VoiceOver', 'accessibilityTap'],
  ['TalkBack', 'accessibilityAction'],
])(
  '%s runs a command with two activations',
  async (_screenReader, eventName) => {
    const { store, computer, device } = await renderInApp(
      <MicButton size={46} />,
    );
    const command = buildVoiceCommand(device.speech.transcript);
    await act(async () => {
      computer.connect();
      store.dispatch(setMicrophonePermission('granted'));
      store.dispatch(saveVoiceCommand(command));
    });
    const activateMic = () =>
      fireEvent(
        screen.getByRole('button', { name: 'Voice command' }),
        eventName,
      );

    activateMic();
    activateMic();

    await waitFor(() =>
      expect(computer.listMessages('action')).toMatchObject([
        { action: command.action },
      ]),
    );
  },
);
