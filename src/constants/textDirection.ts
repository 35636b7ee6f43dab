/** An invisible character that keeps adjacent signs and digits in left-to-right order. */
export const LEFT_TO_RIGHT_MARK = '\u200e';
