import { StyleSheet, Text, type TextStyle } from 'react-native';
import { transformProps } from './transformProps';

const styles = StyleSheet.create({
  start: { textAlign: '-webkit-match-parent' as TextStyle['textAlign'] },
});

// A phone mirrors textAlign "left" in a right-to-left parent. A browser does not.
transformProps(Text, props =>
  StyleSheet.flatten(props.style)?.textAlign === 'left'
    ? { ...props, style: [props.style, styles.start] }
    : props,
);
