import { screen } from '@testing-library/react-native';
import { renderInApp } from '../../../test/renderInApp';
import { buildVoiceCommand } from '../../../test/widgetBuilders';
import { LEFT_TO_RIGHT_MARK } from '../../constants/textDirection';
import CommandRow from './CommandRow';

test('marks a shortcut as left-to-right text', async () => {
  const command = buildVoiceCommand('Grab the screen', 'shift+cmd+4');

  await renderInApp(<CommandRow command={command} onPress={jest.fn()} />);

  expect(
    screen.getByText(`${LEFT_TO_RIGHT_MARK}⇧⌘4 · Shortcut`),
  ).toBeOnTheScreen();
});
