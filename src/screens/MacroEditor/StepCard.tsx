import { Pressable, View } from 'react-native';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { EditorStep } from '../../types/macro';
import PauseFill from './PauseFill';
import type { RowState } from './rowStates';
import StepCardContent from './StepCardContent';
import type { StepCommands } from './stepCommands';

export interface StepCardProps {
  step: EditorStep;
  state: RowState;
  commands: StepCommands;
  onDragStart(): void;
}

const StepCard = ({ step, state, commands, onDragStart }: StepCardProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { index, status } = state;
  const isRunning = status === 'running';
  return (
    <View
      style={[
        styles.card,
        state.isSelected && styles.selected,
        state.problemKind && styles.invalid,
        status === 'failed' && styles.failed,
        isRunning && styles.running,
        isRunning && step.type !== 'pause' && styles.filled,
        (status === 'skipped' || state.isInDraggedBlock) && styles.dimmed,
        state.draggedStepCount > 0 && styles.dragged,
      ]}
    >
      {isRunning && step.type === 'pause' && <PauseFill durationMs={step.ms} />}
      <Touchable
        testID="macro-step"
        aria-selected={state.isSelected}
        accessibilityActions={[
          { name: 'up', label: t('macros.commands.up') },
          { name: 'down', label: t('macros.commands.down') },
        ]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          if (actionName === 'up' || actionName === 'down') {
            commands.moveStepByOne(index, actionName);
          }
        }}
        pressedScale={0.98}
        onPress={() =>
          commands.setSelection({ stepId: step.id, isInspecting: true })
        }
        onLongPress={onDragStart}
        style={styles.content}
      >
        <StepCardContent step={step} state={state} />
      </Touchable>
      {state.canAddElse && (
        <Chip
          label={t('macros.commands.addElse')}
          onPress={() => commands.insertSteps(index, [{ type: 'else' }])}
        />
      )}
      <Pressable
        testID="drag-handle"
        aria-hidden
        focusable={false}
        onPressIn={onDragStart}
        style={styles.handle}
      >
        <Icon icon={GripVertical} size={18} tone="secondary" />
      </Pressable>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, tones }) => ({
  card: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: {
    borderColor: colors.textSecondary,
    backgroundColor: colors.input,
  },
  invalid: { borderColor: tones.warning.foreground },
  failed: { borderColor: tones.danger.foreground },
  running: { borderColor: tones.accent.foreground },
  filled: { backgroundColor: tones.accent.surface },
  dimmed: { opacity: DISABLED_OPACITY },
  dragged: {
    borderColor: tones.accent.foreground,
    backgroundColor: colors.input,
    boxShadow: `0 8px 20px ${colors.shadow}`,
  },
  content: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingStart: SPACING.gap,
    paddingVertical: SPACING.small,
  },
  handle: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

export default StepCard;
