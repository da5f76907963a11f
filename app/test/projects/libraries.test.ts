// Nothing here can be compiled for a phone, so each linked library's source is read against what it is linked to.
import {describe, expect, test} from '@jest/globals';
import {globSync} from 'node:fs';
import path from 'node:path';
import {
  extensionsIn,
  missingByReflection,
  missingNames,
} from '../support/javaNames';
import {nativeLibraries, pods} from '../support/libraries';
import {captures, inModules, read, withoutComments} from '../support/tools';

describe('React Native’s Android classes', () => {
  /** Tests, and what is compiled only for the old architecture. */
  const notCompiled = /\/src\/(test|androidTest|paper\w*|oldarch|old\w*)\//i;
  /** These look into Android, Google's services or Fresco. */
  const reflectsOnOthers = /datetimepicker|device-info|localize/;
  const files = nativeLibraries
    .flatMap(name => globSync(inModules(`${name}/android/src/**/*.{java,kt}`)))
    .filter(file => !notCompiled.test(file));
  const findings = (among: string[], find: (code: string) => string[]) =>
    among.flatMap(file =>
      find(read(file)).map(name => `${path.basename(file)}: ${name}`),
    );

  test('the reader sees a class, a static call, a call on a variable and a lookup that are gone', () => {
    const code = `import com.facebook.react.bridge.Arguments;
      import com.facebook.react.bridge.Promise;
      import com.facebook.react.views.Arguments;
      void f(Promise promise) { Arguments.createMap(); Arguments.createSet(); promise.resolve(1); promise.settle(); }
      entry.getMethod("getBridgelessEnabled"); host.getMethod("getCurrentReactContext");`;
    expect(missingNames(code)).toEqual([
      'Arguments.createSet',
      'Promise.settle',
      'com.facebook.react.views.Arguments',
    ]);
    expect(missingByReflection(code)).toEqual(['getBridgelessEnabled']);
  });

  test('each class and method that a library names exists', () => {
    expect(files.length).toBeGreaterThan(500);
    const extensions = files.map(read).flatMap(extensionsIn);
    expect(findings(files, code => missingNames(code, extensions))).toEqual([]);
  });

  test('each method that a library looks up by reflection exists', () => {
    const reflecting = files.filter(file => !reflectsOnOthers.test(file));
    expect(findings(reflecting, missingByReflection)).toEqual([]);
  });
});

test('no thread of the calendar library can end the process', () => {
  const code = read(
    inModules(
      'react-native-calendar-events/android/src/main/java/com/calendarevents/RNCalendarEvents.java',
    ),
  );
  expect(captures(code, /(.*)\n.*\.start\(\)/g)).toEqual([
    expect.stringContaining('setUncaughtExceptionHandler'),
  ]);
});

describe('each pod', () => {
  /** App Store Connect refuses an upload that links one of these without its text, whether or not it is ever called. */
  const textFor = {
    Camera: /AVCaptureDevice\b/,
    Microphone: /requestRecordPermission|for: \.audio|AVMediaTypeAudio/,
    PhotoLibrary: /PHPhotoLibrary|PHAsset|ALAssetsLibrary/,
    PhotoLibraryAdd: /PHAssetChangeRequest|UIImageWriteToSavedPhotosAlbum/,
    LocationWhenInUse: /requestWhenInUseAuthorization/,
    LocationAlwaysAndWhenInUse: /requestAlwaysAuthorization/,
    Calendars: /requestAccessToEntityType:EKEntityTypeEvent/,
    CalendarsWriteOnlyAccess: /requestWriteOnlyAccessToEvents/,
    CalendarsFullAccess: /requestFullAccessToEvents/,
    Reminders:
      /requestAccessToEntityType:EKEntityTypeReminder|requestFullAccessToReminders/,
    Contacts: /CNContactStore/,
    FaceID: /LAContext/,
    Motion: /CMMotionActivityManager|CMPedometer|CMSensorRecorder/,
    BluetoothAlways: /CB(Central|Peripheral)Manager/,
    SpeechRecognition: /SFSpeechRecognizer/,
    AppleMusic: /MPMediaLibrary/,
    UserTracking: /ATTrackingManager/,
  };
  const reasonFor = {
    UserDefaults: /UserDefaults/,
    FileTimestamp: /NSFile(Creation|Modification)Date/,
    SystemBootTime: /systemUptime|mach_absolute_time/,
    DiskSpace: /NSFileSystem(Free)?Size|[vV]olume(Available|Total)Capacity/,
    ActiveKeyboards: /activeInputModes/,
  };
  const readAll = (pattern: string) =>
    globSync(inModules(pattern), {exclude: ['**/Pods/**', '**/example/**']})
      .map(read)
      .join('\n');
  const sources = pods.map(
    name =>
      [
        name,
        withoutComments(readAll(`${name}/{ios,apple}/**/*.{m,mm,swift}`)),
      ] as const,
  );
  const calledIn = (code: string, table: Record<string, RegExp>) =>
    Object.keys(table).filter(key => table[key]!.test(code));

  // Another test holds the two languages to this list.
  test('finds a text in Info.plist for each private thing that it can ask for, and there is no other', () => {
    const needed = new Set(
      sources.flatMap(([, code]) => calledIn(code, textFor)),
    );
    expect(
      captures(
        read('ios/Steka/Info.plist'),
        /<key>NS(\w+)UsageDescription</g,
      ).sort(),
    ).toEqual([...needed].sort());
  });

  test('has a reason in a privacy manifest for each call that needs one', () => {
    const unexplained = sources.flatMap(([name, code]) => {
      const manifests =
        read('ios/Steka/PrivacyInfo.xcprivacy') +
        readAll(`${name}/**/*.xcprivacy`);
      return calledIn(code, reasonFor)
        .filter(category => !manifests.includes(`APICategory${category}<`))
        .map(category => `${name}: ${category}`);
    });
    expect(unexplained).toEqual([]);
  });
});
