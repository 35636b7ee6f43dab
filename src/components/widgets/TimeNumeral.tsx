import type { ClockParts } from '../../i18n/timeFormat';
import Numeral, { type NumeralProps } from './Numeral';

interface TimeNumeralProps extends Omit<NumeralProps, 'value' | 'suffix'> {
  parts: ClockParts;
}

const TimeNumeral = ({
  parts: { time, period },
  ...numeralProps
}: TimeNumeralProps) => (
  <Numeral value={time} suffix={period} {...numeralProps} />
);

export default TimeNumeral;
