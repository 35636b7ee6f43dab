import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Text from '../../components/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/design';
import { MAX_NESTING_DEPTH } from '../../constants/limits';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import InsertionMarker from './InsertionMarker';
import InsertionSlot from './InsertionSlot';
import StepCard, { type StepCardProps } from './StepCard';

/** One level past the limit shows the problem. More would leave no width for the card. */
const MAX_GUIDE_COUNT = MAX_NESTING_DEPTH + 1;

/** A step's card, indented by one guide line for each block around it. */
const StepRow = ({ step, state, commands, onDragStart }: StepCardProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { depth, emptyBranch, insertionSide, draggedStepCount } = state;
  const isSlotActive = emptyBranch !== undefined && insertionSide === 'below';
  return (
    <View style={styles.row}>
      {Array.from({ length: Math.min(depth, MAX_GUIDE_COUNT) }, (_, level) => (
        <View key={level} style={styles.guide} />
      ))}
      <View style={styles.column}>
        <View style={styles.cell}>
          <StepCard
            step={step}
            state={state}
            commands={commands}
            onDragStart={onDragStart}
          />
        </View>
        {emptyBranch && (
          <View style={styles.row}>
            <View style={styles.guide} />
            <View style={[styles.column, styles.cell]}>
              <InsertionSlot
                label={t(`macros.insert.emptyBranch.${emptyBranch}`)}
                isActive={isSlotActive}
                onPress={() => commands.setSelection({ stepId: step.id })}
              />
            </View>
          </View>
        )}
        {insertionSide && !isSlotActive && (
          <InsertionMarker side={insertionSide} />
        )}
        {draggedStepCount > 1 && (
          <Text variant="label" style={styles.dragBadge}>
            {t('macros.list.stepCount', { count: draggedStepCount })}
          </Text>
        )}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ tones }) => ({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  cell: { paddingVertical: SPACING.tight },
  guide: {
    width: 2,
    marginStart: SPACING.card,
    marginEnd: SPACING.gap,
    opacity: 0.55,
    backgroundColor: tones.purple.foreground,
  },
  dragBadge: {
    position: 'absolute',
    top: -SPACING.tight,
    end: MIN_TOUCH_SIZE,
    overflow: 'hidden',
    paddingHorizontal: SPACING.small,
    paddingVertical: 2,
    borderRadius: RADIUS.segment,
    color: tones.accent.onForeground,
    backgroundColor: tones.accent.foreground,
  },
}));

export default StepRow;
