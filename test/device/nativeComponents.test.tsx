// Behaviour of the shared components that only a phone has, and no browser test sees.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, Platform, StyleSheet } from 'react-native';
import Dialog from '../../src/components/Dialog';
import Label from '../../src/components/Label';
import NewTrophy from '../../src/components/NewTrophy';
import SetCard from '../../src/components/SetCard';
import SoundHint from '../../src/components/SoundHint';
import WorkedExample from '../../src/components/WorkedExample';
import { trophies } from '../../src/content/trophies';
import i18n from '../../src/i18n';

describe('Label', () => {
  // From the hhea and glyf tables of Andika-Bold.ttf.
  const DESCENT_EM = 0.391;
  const UMLAUT_HEIGHT_EM = 0.972;

  function getLabelStyle(size) {
    render(<Label size={size}>Ä</Label>);
    return StyleSheet.flatten(screen.getByText('Ä').props.style);
  }

  test.each([14, 18, 28, 44])('fits Ä on iOS at size %d', size => {
    const { paddingTop, lineHeight } = getLabelStyle(size);
    const baseline = paddingTop + lineHeight - DESCENT_EM * size;
    expect(baseline).toBeGreaterThan(UMLAUT_HEIGHT_EM * size);
  });

  test('takes no extra height on iOS', () => {
    const { paddingTop, marginBottom } = getLabelStyle(28);
    expect(paddingTop + marginBottom).toBe(0);
  });

  test('keeps its baseline on Android', () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const { paddingTop } = getLabelStyle(28);
    platform.restore();
    expect(paddingTop).toBeUndefined();
  });
});

test('a dialog supports every orientation of an iPad', () => {
  render(<Dialog title="Hilfe" onClose={jest.fn()} />);
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toEqual([
    'portrait',
    'portrait-upside-down',
    'landscape',
  ]);
});

describe('a screen reader', () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

  beforeEach(() => announce.mockClear());

  test('announces that the device is muted', () => {
    render(<SoundHint cause="muted" />);
    expect(announce).toHaveBeenCalledWith(i18n.t('exercise.muted'));
  });

  test('announces a new trophy', () => {
    render(<NewTrophy trophy={trophies[0]} />);
    expect(announce).toHaveBeenCalledWith(
      expect.stringContaining(trophies[0].title),
    );
  });

  test('announces the next step of a worked example', () => {
    const steps = [
      { text: 'Suche den Stamm.', words: [] },
      { text: 'Hänge die Endung an.', words: [] },
    ];
    render(<WorkedExample steps={steps} onListen={jest.fn()} />);
    fireEvent.press(
      screen.getByRole('button', { name: i18n.t('help.nextStep') }),
    );
    expect(announce.mock.calls).toEqual([['Hänge die Endung an.']]);
  });

  test("finds a set's stars only in the name of its button", () => {
    render(<SetCard setNo={1} title="Stämme" stars={2} onPress={jest.fn()} />);
    expect(screen.getAllByLabelText(/2 von 3 Sternen/)).toHaveLength(1);
  });
});
