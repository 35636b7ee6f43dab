import { fireEvent, screen } from '@testing-library/react-native';
import { buildTextStep } from '../../../test/macroSteps';
import { renderInApp } from '../../../test/renderInApp';
import { assignStepIds, removeStepIds } from '../../utils/macros/macroEdits';
import type { RowState } from './rowStates';
import StepCard from './StepCard';
import { createStepCommands } from './stepCommands';

const ROW_STATE: RowState = {
  index: 1,
  depth: 0,
  isSelected: false,
  status: 'pending',
  canAddElse: false,
  draggedStepCount: 0,
  isInDraggedBlock: false,
};

describe('StepCard', () => {
  test.each([
    ['up', 'Move up', ['b', 'a', 'c']],
    ['down', 'Move down', ['a', 'c', 'b']],
  ])(
    'lets a screen reader move its step %s',
    async (name, label, expectedTexts) => {
      let steps = assignStepIds(['a', 'b', 'c'].map(buildTextStep));
      const commands = createStepCommands(
        edit => (steps = edit(steps)),
        jest.fn(),
      );
      await renderInApp(
        <StepCard
          step={steps[1]}
          state={ROW_STATE}
          commands={commands}
          onDragStart={jest.fn()}
        />,
      );
      const card = screen.getByTestId('macro-step');

      fireEvent(card, 'accessibilityAction', {
        nativeEvent: { actionName: name },
      });

      expect(card.props.accessibilityActions).toContainEqual({ name, label });
      expect(removeStepIds(steps)).toEqual(expectedTexts.map(buildTextStep));
    },
  );
});
