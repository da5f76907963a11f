import {beforeEach, describe, expect, jest, test} from '@jest/globals';
import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';
import {Banner} from 'components/Banner';
import {ConfirmProvider, useConfirm} from 'components/Confirm';
import {DateTimeField} from 'components/DateTimeField';
import {Field} from 'components/Field';
import {HallMap, mapAvailable} from 'components/HallMap';
import {Surface} from 'components/HallMap/Surface';
import {QrScanner} from 'components/QrScanner';
import {SubmitBar} from 'components/SubmitBar';
import {NumberInput} from 'parts/ScoreEditor/NumberInput';
import {useStyles as useScoreStyles} from 'parts/ScoreEditor/styles';
import {AccessibilityInfo, Linking, Platform, StyleSheet} from 'react-native';
import {phone} from '../support/phone';

const android = Platform.OS === 'android';

const mockCamera = {
  request: jest.fn<() => Promise<boolean>>(),
  see: (_text: string) => {},
};

jest.mock('react-native-vision-camera', () => {
  const {useCallback, useState} =
    jest.requireActual<typeof import('react')>('react');
  return {
    Camera: 'Camera',
    isScannedCode: (object: object) => 'value' in object,
    useCameraDevice: () => ({}),
    useCameraPermission: () => {
      const [hasPermission, setPermission] = useState(false);
      const requestPermission = useCallback(async () => {
        const granted = await mockCamera.request();
        setPermission(granted);
        return granted;
      }, []);
      return {hasPermission, requestPermission};
    },
    useObjectOutput: (options: {onObjectsScanned(objects: object[]): void}) => {
      mockCamera.see = value => options.onObjectsScanned([{value}]);
    },
  };
});
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: (options: {
    onBarcodeScanned(codes: object[]): void;
  }) => {
    mockCamera.see = rawValue => options.onBarcodeScanned([{rawValue}]);
  },
}));
jest.mock('react-native-maps', () => {
  const {createElement} = jest.requireActual<typeof import('react')>('react');
  return {
    __esModule: true,
    default: (props: object) => createElement('Map', {...props, ref: null}),
    Marker: 'Marker',
  };
});

const hosts = (type: string) =>
  screen.container.queryAll(node => node.type === type);

describe('the date and time field', () => {
  /** Opens the phone's picker, which answers with an instant, and gives the instant that it opened on. */
  async function pick(mode: 'date' | 'time', instant: string) {
    const timestamp = Date.parse(instant);
    const dialog = mode === 'date' ? phone.RNCDatePicker : phone.RNCTimePicker;
    dialog.open.mockResolvedValueOnce({action: `${mode}SetAction`, timestamp});
    await fireEvent.press(screen.getByRole('button', {name: /^Start/}));
    if (android) {
      const options = dialog.open.mock.calls[0]?.[0] as {
        value: number;
        timeZoneName: string;
      };
      return [new Date(options.value).toISOString(), options.timeZoneName];
    }
    const [picker] = hosts('RNDateTimePicker');
    const {date, timeZoneName} = picker!.props;
    await fireEvent(picker!, 'change', {nativeEvent: {timestamp}});
    await fireEvent.press(screen.getByRole('button', {name: 'Done'}));
    return [new Date(date).toISOString(), timeZoneName];
  }

  test.each<['date' | 'time', string, string, string, string]>([
    [
      'date',
      '2027-07-01',
      '2027-07-01T09:00:00.000Z',
      '2027-07-02T21:30Z',
      '2027-07-03',
    ],
    ['time', '20:00', '2027-01-15T18:00:00.000Z', '2027-01-15T22:30Z', '00:30'],
  ])(
    'reads and writes a %s in hall time',
    async (mode, value, opensOn, picked, written) => {
      const onChange = jest.fn();
      await render(
        <DateTimeField
          mode={mode}
          label="Start"
          value={value}
          onChange={onChange}
        />,
      );
      expect(await pick(mode, picked)).toEqual([opensOn, 'Europe/Athens']);
      expect(onChange.mock.calls).toEqual([[written]]);
    },
  );
});

describe('the map', () => {
  const pins = [{id: 'h1', name: 'Sample Hall 1', lat: 37.98, lng: 23.73}];

  test('is left out on Android without a key', async () => {
    await render(<HallMap pins={pins} centre={null} onOpen={jest.fn()} />);
    expect(mapAvailable).toBe(!android);
    expect(hosts('Map')).toHaveLength(android ? 0 : 1);
  });

  test('opens on the given place, and a pin leads to its hall', async () => {
    const onOpen = jest.fn();
    await render(
      <Surface pins={pins} centre={{lat: 40.64, lng: 22.94}} onOpen={onOpen} />,
    );
    expect(hosts('Map')[0]?.props.initialRegion).toMatchObject({
      latitude: 40.64,
      longitude: 22.94,
    });
    await fireEvent(hosts('Marker')[0]!, 'calloutPress');
    expect(onOpen).toHaveBeenCalledWith('h1');
  });
});

describe('the scanner', () => {
  const onScan = jest.fn();
  beforeEach(() => {
    mockCamera.request.mockResolvedValue(true);
  });

  test('reports a code once, however long it is in view', async () => {
    await render(<QrScanner active onScan={onScan} />);
    ['one', 'one', 'two'].forEach(mockCamera.see);
    expect(onScan.mock.calls).toEqual([['one'], ['two']]);
  });

  test('asks for nothing while it is inactive', async () => {
    await render(<QrScanner active={false} onScan={onScan} />);
    expect(mockCamera.request).not.toHaveBeenCalled();
  });

  test('leads to the settings when the camera is denied', async () => {
    mockCamera.request.mockResolvedValue(false);
    await render(<QrScanner active onScan={onScan} />);
    await fireEvent.press(
      await screen.findByRole('button', {name: 'Open settings'}),
    );
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(hosts('Camera')).toHaveLength(0);
  });

  test('can be tried again after the camera fails', async () => {
    await render(<QrScanner active onScan={onScan} />);
    await act(() => hosts('Camera')[0]?.props.onError(new Error('In use')));
    expect(screen.getByText('The camera didn’t start')).toBeTruthy();
    await fireEvent.press(screen.getByRole('button', {name: 'Try again'}));
    expect(hosts('Camera')).toHaveLength(1);
  });
});

test('VoiceOver is told once why a form was refused, and TalkBack is left to its live regions', async () => {
  const form = (refused: boolean) => (
    <>
      <Banner text="Only a hint" />
      <Field label="Note" error={refused ? 'Please rephrase' : undefined} />
      <Banner tone="error" text={refused ? 'Too far' : undefined} />
      <SubmitBar
        label="Post"
        submit={() => {}}
        busy={false}
        error={refused ? 'Seat taken' : undefined}
      />
    </>
  );
  await render(form(false));
  await screen.rerender(form(true));
  await screen.rerender(form(true));
  const {calls} = jest.mocked(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).mock;
  expect(calls.map(([text]) => text)).toEqual(
    android ? [] : ['Please rephrase', 'Too far', 'Seat taken'],
  );
});

test('an input has no line height on iOS, where it would push the text off centre', async () => {
  function Numeral() {
    return <NumberInput aria-label="Score" style={useScoreStyles().numeral} />;
  }
  await render(
    <>
      <Numeral />
      <Field label="Note" />
    </>,
  );
  for (const label of ['Score', 'Note']) {
    const style = StyleSheet.flatten(screen.getByLabelText(label).props.style);
    expect('lineHeight' in style).toBe(android);
  }
});

test('a second question waits for the answer to the first, and is asked once', async () => {
  const {result} = await renderHook(useConfirm, {wrapper: ConfirmProvider});
  const answers: string[] = [];
  await act(() => {
    for (const title of ['Leave?', 'Show it?', 'Show it?']) {
      result
        .current({title, confirmLabel: 'Yes', cancelLabel: 'No'})
        .then(agreed => answers.push(`${title} ${agreed}`));
    }
  });
  await fireEvent.press(screen.getByRole('button', {name: 'No'}));
  await fireEvent.press(screen.getByRole('button', {name: 'Yes'}));
  expect(answers).toEqual(['Leave? false', 'Show it? true']);
  expect(screen.queryByRole('button', {name: 'Yes'})).toBeNull();
});
