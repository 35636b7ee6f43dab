import { View } from 'react-native';
import { SPACING } from '../../constants/design';
import { TRIAL_DAY_COUNT } from '../../constants/entitlement';
import { createThemedStyles } from '../../hooks/createThemedStyles';

interface TrialMeterProps {
  daysLeft: number;
}

const TrialMeter = ({ daysLeft }: TrialMeterProps) => {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: TRIAL_DAY_COUNT }, (_, dayIndex) => (
        <View
          key={dayIndex}
          style={[styles.day, dayIndex < daysLeft && styles.remainingDay]}
        />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({ tones }) => ({
  meter: { alignSelf: 'stretch', flexDirection: 'row', gap: SPACING.tight },
  day: {
    flex: 1,
    height: 6,
    borderRadius: 3,
    backgroundColor: tones.blue.border,
  },
  remainingDay: { backgroundColor: tones.blue.foreground },
}));

export default TrialMeter;
