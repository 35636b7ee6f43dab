import { UIManager, type MeasureLayoutOnSuccessCallback } from 'react-native';

function measurePageOffset(element: Element | null): { x: number; y: number } {
  if (!(element instanceof HTMLElement)) {
    return { x: 0, y: 0 };
  }
  const { x, y } = measurePageOffset(element.offsetParent);
  return { x: x + element.offsetLeft, y: y + element.offsetTop };
}

// A phone's measureLayout ignores scrolling, which the draggable list relies on. The browser's subtracts it.
Object.assign(UIManager, {
  measureLayout(
    element: HTMLElement,
    ancestor: HTMLElement,
    _onFail: () => void,
    onSuccess: MeasureLayoutOnSuccessCallback,
  ) {
    const [offset, origin] = [element, ancestor].map(measurePageOffset);
    onSuccess(
      offset.x - origin.x,
      offset.y - origin.y,
      element.offsetWidth,
      element.offsetHeight,
    );
  },
});
