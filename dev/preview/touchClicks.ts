// After a touch, the browser sends a click to whatever is then under the finger, such as the backdrop
// of a sheet that the touch opened. On a phone, a press belongs to the view on which it started.
let pressedNode: Node | null = null;

window.addEventListener(
  'pointerdown',
  event => (pressedNode = event.target as Node),
  { capture: true },
);

window.addEventListener(
  'click',
  event => {
    const isTouch = (event as PointerEvent).pointerType === 'touch';
    const isRetargeted =
      pressedNode?.isConnected && !(event.target as Node).contains(pressedNode);
    if (isTouch && isRetargeted) {
      event.stopPropagation();
    }
  },
  { capture: true },
);
