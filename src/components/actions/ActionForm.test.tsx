import { fireEvent, screen } from '@testing-library/react-native';
import { renderInApp } from '../../../test/renderInApp';
import { openTestStore } from '../../../test/testStore';
import ActionForm from './ActionForm';

async function renderVolumeKnobForm(actionKinds: string[]) {
  const app = await openTestStore();
  app.computer.connect();
  app.computer.sendMessage({
    t: 'welcome',
    name: 'Desk PC',
    os: 'Linux',
    actionKinds,
  });
  await renderInApp(
    <ActionForm
      kind="volume"
      usage="knob"
      action={{ kind: 'volume', payload: { command: 'level' } }}
      onCreateMacro={jest.fn()}
      onSubmit={jest.fn()}
    />,
    app,
  );
  return app;
}

test('says that the computer lacks a kind, and still lets it be used', async () => {
  await renderVolumeKnobForm(['shortcut']);
  expect(screen.getByText(/Desk PC cannot do this/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try it' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Use this' })).toBeEnabled();
});

test('tries the volume with one step instead of an absolute level', async () => {
  const { computer } = await renderVolumeKnobForm(['volume']);
  fireEvent.press(screen.getByRole('button', { name: 'Try it' }));
  expect(computer.listMessages('action')).toMatchObject([{ delta: 1 }]);
});
