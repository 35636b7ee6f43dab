import { CONTROLS } from '../deckLayouts';
import { expect, test } from '../harness/deckFixtures';
import { getBounds, getCenter } from '../harness/touch';

test('a knob turned 5 steps plays 5 ticks and sends deltas that sum to 5', async ({
  deck,
}) => {
  const [knob] = await deck.showControls([CONTROLS.endlessKnob]);
  await deck.turnKnob('Size', 50);

  await expect.poll(() => deck.sumDeltas()).toBe(5);
  expect(await deck.listHaptics()).toEqual(Array(5).fill('tick'));
  await expect(knob.locator('input')).toHaveValue('+5');
});

test('a knob loses no step over several revolutions', async ({ deck }) => {
  await deck.showControls([CONTROLS.endlessKnob]);
  await (await deck.turnKnob('Size', 2000)).lift();

  await expect.poll(() => deck.sumDeltas()).toBe(200);
});

test('a straight drag down from the center turns a knob back', async ({
  deck,
  touchscreen,
}) => {
  const [knob] = await deck.showControls([CONTROLS.endlessKnob]);
  await touchscreen.drag(knob, { y: 200 });

  await expect.poll(() => deck.sumDeltas()).toBe(-20);
});

test('three steps of 0.1 read and send 0.3', async ({ deck, computer }) => {
  await computer.applyControl('volume', { level: 0, muted: false });
  const [knob] = await deck.showControls([
    { ...CONTROLS.boundedKnob, max: 1, step: 0.1 },
  ]);
  await deck.turnKnob('Level', 81);

  await expect.poll(() => deck.getLastValue('level')).toBe(0.3);
  await expect(knob.locator('input')).toHaveValue('0.3%');
});

test('a double tap resets a knob that has a reset value', async ({ deck }) => {
  const [knob] = await deck.showControls([
    { ...CONTROLS.boundedKnob, resetValue: 25 },
  ]);
  await deck.freezeClock();
  await knob.dblclick();

  await expect.poll(() => deck.getLastValue('level')).toBe(25);
});

test('a held Shift key modifies the steps of a knob under another finger', async ({
  deck,
  touchscreen,
  computer,
}) => {
  const [key] = await deck.showControls([
    CONTROLS.holdKey,
    CONTROLS.endlessKnob,
  ]);
  const keyFinger = await touchscreen.press(key);
  await (await deck.turnKnob('Size', 20)).lift();
  await keyFinger.lift();
  await deck.turnKnob('Size', 10);

  await expect
    .poll(() => computer.listEvents('shortcut'))
    .toEqual(['shift+]', 'shift+]', ']']);
});

test('two sliders move at once, each under its own finger', async ({
  deck,
  touchscreen,
}) => {
  const [volume, mic] = await deck.showControls([
    CONTROLS.volumeSlider,
    CONTROLS.micSlider,
  ]);
  const volumeFinger = await touchscreen.press(volume);
  const micFinger = await touchscreen.press(mic);
  for (let moveIndex = 0; moveIndex < 10; moveIndex++) {
    await volumeFinger.moveBy({ y: -25 }, 1);
    await micFinger.moveBy({ y: 25 }, 1);
  }

  await expect.poll(() => deck.getLastValue('volume')).toBe(100);
  await expect.poll(() => deck.getLastValue('mic')).toBe(0);
});

test('a slider does not jump to the point that is touched', async ({
  deck,
  touchscreen,
  computer,
}) => {
  const [slider, key] = await deck.showControls([
    CONTROLS.volumeSlider,
    CONTROLS.pressKey,
  ]);
  const { x, y, width } = await getBounds(slider);
  await touchscreen.tap({ x: x + width / 2, y: y + 50 });
  await touchscreen.tap(key);

  await expect.poll(() => computer.listMessages('action')).toHaveLength(1);
  expect(await computer.listMessages('value')).toEqual([]);
});

test('a slider plays one limit haptic at the end of its range', async ({
  deck,
  touchscreen,
}) => {
  const [slider] = await deck.showControls([CONTROLS.volumeSlider]);
  await expect(slider).toHaveAttribute('aria-valuetext', '40');
  await touchscreen.drag(slider, { y: -250 }, 25);

  await expect
    .poll(() => deck.listHaptics())
    .toEqual([...Array(59).fill('tick'), 'limit']);
});

test('an idle slider follows the computer', async ({ deck, computer }) => {
  const [slider] = await deck.showControls([CONTROLS.volumeSlider]);
  await computer.applyControl('volume', { level: 85, muted: false });

  await expect(slider.locator('input')).toHaveValue('85');
});

test('a relative slider sends deltas and reports no value', async ({
  deck,
  touchscreen,
}) => {
  const [slider] = await deck.showControls([CONTROLS.relativeSlider]);
  await touchscreen.drag(slider, { x: 72 });

  await expect.poll(() => deck.sumDeltas()).toBe(6);
  await expect(slider).not.toHaveAttribute('aria-valuetext');
});

test('a pad sends the shortcut of the direction of a swipe', async ({
  deck,
  touchscreen,
  computer,
}) => {
  const [pad] = await deck.showControls([CONTROLS.arrowPad]);
  await touchscreen.drag(pad, { x: 15, y: -60 });

  await expect
    .poll(() => computer.listEvents('shortcut'))
    .toEqual(['up', 'up']);
});

test('one finger on a trackpad moves the pointer', async ({
  deck,
  touchscreen,
  computer,
}) => {
  const [pad] = await deck.showControls([CONTROLS.trackpad]);
  await touchscreen.drag(pad, { x: 80 });

  const sumMovement = async () =>
    (await computer.listEvents('pointerMove')).reduce(
      (sum, { dx }) => sum + dx,
      0,
    );
  await expect.poll(sumMovement).toBeGreaterThanOrEqual(80);
});

test('a tap on a trackpad clicks', async ({ deck, computer }) => {
  const [pad] = await deck.showControls([CONTROLS.trackpad]);
  await deck.freezeClock();
  await pad.tap();

  await expect.poll(() => computer.listEvents('buttonUp')).toEqual(['left']);
});

test('two fingers on a trackpad scroll', async ({
  deck,
  touchscreen,
  computer,
}) => {
  const [pad] = await deck.showControls([CONTROLS.trackpad]);
  const { x, y } = await getCenter(pad);
  const fingers = [
    await touchscreen.press({ x: x - 30, y }),
    await touchscreen.press({ x: x + 30, y }),
  ];
  for (const finger of fingers) {
    await finger.moveBy({ y: -40 }, 2);
  }

  const sumScroll = async () =>
    (await computer.listEvents('scrollPoints')).reduce(
      (sum, { dy }) => sum + dy,
      0,
    );
  await expect.poll(sumScroll).toBe(80);
  expect(await computer.listEvents('pointerMove')).toEqual([]);
});

test('a two-finger tap on a trackpad is a right click', async ({
  deck,
  touchscreen,
  computer,
}) => {
  const [pad] = await deck.showControls([CONTROLS.trackpad]);
  const { x, y } = await getCenter(pad);
  await deck.freezeClock();
  const fingers = [
    await touchscreen.press({ x: x - 30, y }),
    await touchscreen.press({ x: x + 30, y }),
  ];
  for (const finger of fingers) {
    await finger.lift();
  }

  await expect.poll(() => computer.listEvents('buttonUp')).toEqual(['right']);
});
