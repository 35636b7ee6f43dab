import type { ReactNode } from 'react';
import type { Text, TextInput, TextProps } from 'react-native';

interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

/** Passes the props of every instance of react-native-web's `component` through `transform`. */
export function transformProps(
  component: typeof Text | typeof TextInput,
  transform: (props: TextProps) => TextProps,
): void {
  const forwardRefComponent = component as unknown as ForwardRefComponent;
  const { render } = forwardRefComponent;
  forwardRefComponent.render = (props, ref) => render(transform(props), ref);
}
