import { fireEvent, screen } from 'expo-router/testing-library';

import { flushUpdates } from '../support/renderApp';
import {
  chooseTime,
  enterText,
  launchApp,
  launchOnDetail,
  launchWithAnchorage,
  listAnchorages,
  pressControl,
} from './screenActions';

const NEW_ANCHORAGE_URL = '/anchorage-edit?lat=49.91&lon=-4';

describe('the editor', () => {
  test('proposes a reference point for the GPS position', async () => {
    await launchApp({ url: '/anchorage-edit', controls: { Location: 'Morbihan' } });
    await pressControl('Use GPS');
    expect(screen.getByRole('button', { name: /^Vannes, 1\.\d NM away$/ })).toBeOnTheScreen();
  });

  test('offers the near points where they disagree', async () => {
    await launchApp({ url: '/anchorage-edit?lat=47.575&lon=-2.885' });
    expect(
      screen.getByRole('radio', { name: /^Le Logeo, .* later$/, checked: false }),
    ).toBeOnTheScreen();
  });

  test('shows the derived level before saving', async () => {
    await launchApp({ url: NEW_ANCHORAGE_URL });
    await enterText('Measured depth', '2,2');
    expect(screen.getByText('Seabed dries 0.8 m')).toBeOnTheScreen();
  });

  test('takes the minute at which the depth was typed', async () => {
    const app = await launchApp({ url: NEW_ANCHORAGE_URL });
    await app.setTime('2027-06-04T14:20:00+02:00');
    await enterText('Measured depth', '4');
    await app.setTime('2027-06-04T14:30:00+02:00');
    expect(screen.getByText('Today at 14:20')).toBeOnTheScreen();
  });

  test('refuses a future measurement time', async () => {
    await launchApp({ url: NEW_ANCHORAGE_URL });
    await chooseTime(/^Measured, /, '14:01');
    expect(screen.getByText(/This time is in the future/)).toBeOnTheScreen();
  });

  test('fills in the remembered transducer depth', async () => {
    await launchWithAnchorage({ depthSource: 'transducer', sounderOffsetM: 0.4 });
    await pressControl('Add an anchorage');
    await pressControl('Transducer', 'radio');
    expect(screen.getByLabelText('Transducer depth')).toHaveDisplayValue('0.4');
  });

  test('keeps the proposed keel depth equal to the chosen draught', async () => {
    await launchApp({ url: NEW_ANCHORAGE_URL, boat: { boardUpDraughtM: 0.8 } });
    fireEvent.press(screen.getAllByRole('radio', { name: 'Keel' })[0]);
    await pressControl(/^Board up/, 'radio');
    expect(screen.getByLabelText('Keel depth')).toHaveDisplayValue('0.8');
  });

  test('keeps a saved keel depth when the draught changes', async () => {
    const sounding = { depthSource: 'keel', sounderOffsetM: 1.5 };
    await launchOnDetail(sounding, { boat: { boardUpDraughtM: 0.8 } });
    await pressControl(/^Sounding, /);
    await pressControl(/^Board up/, 'radio');
    expect(screen.getByLabelText('Keel depth')).toHaveDisplayValue('1.5');
  });

  test('takes the current time when a sounding replaces a charted depth', async () => {
    const app = await launchOnDetail({ depthSource: 'chartedDepth' });
    await pressControl(/^Charted depth, /);
    await pressControl('Sounding', 'radio');
    await enterText('Measured depth', '5');
    await pressControl('Save');
    expect(listAnchorages(app)[0].measuredAt).toBe('2027-06-04T12:00:00.000Z');
  });

  test('reports a failed save and keeps what was typed', async () => {
    const { services } = await launchApp({ url: NEW_ANCHORAGE_URL });
    await enterText('Name', 'Chausey');
    await enterText('Measured depth', '4');
    services.setControl('Storage', 'full');
    await pressControl('Save');
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Chausey');
  });
});

describe('an edited depth of a saved sounding', () => {
  async function editDepth() {
    const app = await launchOnDetail();
    await pressControl(/^Sounding, /);
    await enterText('Measured depth', '5');
    return app;
  }

  test('is not saved until its time is chosen', async () => {
    const app = await editDepth();
    await pressControl('Save');
    expect(screen.getByText(/for a new sounding, or the earlier time/)).toBeOnTheScreen();
    expect(listAnchorages(app)[0].measuredDepthM).toBe(4);
  });

  test.each([
    ['Just now', '2027-06-04T12:00:00.000Z'],
    ['Today at 02:00', '2027-06-04T00:00:00.000Z'],
  ])('is saved with the time "%s"', async (choice, measuredAt) => {
    const app = await editDepth();
    await pressControl(choice);
    await pressControl('Save');
    expect(listAnchorages(app)).toMatchObject([{ measuredDepthM: 5, measuredAt }]);
  });
});

describe('the quick calculation', () => {
  async function calculateClearance() {
    const app = await launchApp({ url: '/keel-calculator' });
    await pressControl('Choose');
    fireEvent.changeText(screen.getByRole('searchbox'), 'solar');
    await flushUpdates();
    fireEvent.press(screen.getByText('Solar Bay'));
    await enterText('Charted depth', '1.25');
    await enterText('Draught', '1,2');
    await chooseTime(/^When, /, '20:00');
    return app;
  }

  test('gives the water under the keel and saves nothing', async () => {
    const app = await calculateClearance();
    expect(screen.getByRole('heading', { name: '0.5 m under the keel' })).toBeOnTheScreen();
    expect(listAnchorages(app)).toEqual([]);
  });

  test('proposes the typed draught as the keel depth', async () => {
    await launchApp({ url: '/keel-calculator' });
    await pressControl('Sounding', 'radio');
    await pressControl('Keel', 'radio');
    await enterText('Draught', '1,2');
    expect(screen.getByLabelText('Keel depth')).toHaveDisplayValue('1.2');
  });

  test('can be saved with its depth and reference point', async () => {
    const app = await calculateClearance();
    await pressControl('Save as an anchorage');
    await enterText('Name', 'Calculated');
    await pressControl('Use GPS');
    await pressControl('Save');
    expect(listAnchorages(app)).toMatchObject([
      { referencePointId: 'solar', bottomBelowDatumM: 1.25 },
    ]);
  });
});
