import { buildFullLayout } from '../builders';
import { buildFrontLayout, CONTROLS } from '../deckLayouts';
import { expect, test } from '../harness/layoutFixtures';
import { getBounds } from '../harness/touch';

// Row 1 has Copy, Shift and the 2 by 2 knob Size. The right half is free, and wraps below on a phone.
const LAYOUT = {
  ...buildFrontLayout([
    CONTROLS.pressKey,
    CONTROLS.holdKey,
    CONTROLS.endlessKnob,
  ]),
  cols: 8,
};

test.describe('a grid that fits the phone', () => {
  test.beforeEach(({ launchEditor }) => launchEditor(LAYOUT));

  test('a drag moves a control into the wrapped half', async ({
    screens,
    saveEditor,
  }) => {
    await screens.dragTo(screens.getItem('Copy'), screens.getFreeCell(2, 7));
    const { controls } = await saveEditor(LAYOUT);
    expect(controls[0]).toMatchObject({ label: 'Copy', row: 1, col: 6 });
  });

  test('a drop on another control swaps them', async ({ screens }) => {
    await screens.dragTo(screens.getItem('Copy'), screens.getItem('Shift'));
    await expect(screens.getItem('Copy')).toHaveAccessibleName(/column 2/);
    await expect(screens.getItem('Shift')).toHaveAccessibleName(/column 1/);
  });

  test('a drop without room is visibly refused', async ({
    app,
    page,
    screens,
  }) => {
    const finger = await screens.startDrag(
      screens.getItem('Copy'),
      screens.getItem('Size'),
    );
    await expect(page.getByTestId('area-refused')).toBeVisible();
    await finger.lift();
    await expect(
      page.getByText('There is no room for it there.'),
    ).toBeVisible();
    await expect(app.getButton('Undo')).toBeDisabled();
  });

  test('a handle resizes a control by whole cells', async ({
    page,
    screens,
    touchscreen,
  }) => {
    await screens.getItem('Copy').click();
    const { height } = await getBounds(screens.getItem('Copy'));
    await touchscreen.drag(
      page.getByTestId('resize-bottomRight'),
      { y: height * 2.4 },
      20,
    );
    await expect(screens.getItem('Copy')).toHaveAccessibleName(/1 by 3/);
  });

  test('a resize over another control is visibly refused', async ({
    page,
    screens,
    touchscreen,
  }) => {
    await screens.getItem('Copy').click();
    const finger = await touchscreen.press(
      page.getByTestId('resize-bottomRight'),
    );
    await finger.moveBy({ x: 100 });
    await expect(page.getByTestId('area-refused')).toBeVisible();
    await finger.lift();
    await expect(page.getByTestId('area-selected')).toBeVisible();
    await expect(screens.getItem('Copy')).toHaveAccessibleName(/1 by 1/);
  });

  test('a move can be undone and redone', async ({ app, screens }) => {
    await screens.dragTo(screens.getItem('Copy'), screens.getFreeCell(3, 1));
    await app.getButton('Undo').click();
    await expect(screens.getItem('Copy')).toHaveAccessibleName(/row 1/);
    await app.getButton('Redo').click();
    await expect(screens.getItem('Copy')).toHaveAccessibleName(/row 3/);
  });

  test('the inspector moves and resizes a control without a drag', async ({
    app,
    screens,
  }) => {
    await screens.inspectControl('Copy');
    await app.getButton('Move down').click();
    await app.getButton('Make wider').click();
    await expect(screens.getItem('Copy')).toHaveAccessibleName(
      'Copy, row 2, column 1, 2 by 1',
    );
  });
});

test.describe('a full grid of 8 rows and 12 columns', () => {
  test.beforeEach(({ launchEditor }) =>
    launchEditor(buildFullLayout({ appBundleIds: LAYOUT.appBundleIds })),
  );

  test('has cells of at least 44 dp', async ({ screens }) => {
    const { width, height } = await getBounds(screens.getItem('K0'));
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  });

  test('scrolls by a drag on a control that is not selected', async ({
    app,
    screens,
    touchscreen,
  }) => {
    await touchscreen.drag(screens.getItem('K86'), { y: -450 }, 30);
    await expect(screens.getItem('K95')).toBeInViewport();
    await expect(app.getButton('Undo')).toBeDisabled();
  });

  test('moves the selected control by a drag', async ({ page, screens }) => {
    await screens.getItem('K0').click();
    await page.getByTestId('area-selected').waitFor();
    await screens.dragTo(screens.getItem('K0'), screens.getItem('K38'));
    await expect(screens.getItem('K0')).toHaveAccessibleName(/row 4, column 3/);
  });

  test('allows a drag from the first cell to the last in the overview', async ({
    app,
    screens,
  }) => {
    await app.getButton('Show the whole grid').click();
    await expect(screens.getItem('K95')).toBeInViewport();
    await screens.dragTo(screens.getItem('K0'), screens.getItem('K95'));
    await expect(screens.getItem('K0')).toHaveAccessibleName(
      /row 8, column 12/,
    );
  });
});
