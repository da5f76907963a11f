import {describe, expect, test} from '@jest/globals';
import {linkRoots} from '@steka/core';
import {existsSync, globSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {fonts} from 'theme/tokens';
import {nativeLibraries, pods} from '../support/libraries';
import {
  captures,
  inApp,
  inModules,
  read,
  run,
  runNode,
  scratchFolder,
} from '../support/tools';

const folder = scratchFolder();
const fontFiles = Object.values(fonts).map(name => `${name}.ttf`);

test('autolinking finds every native library, and leaves ML Kit off iOS', async () => {
  const {stdout} = await runNode([inModules('react-native/cli.js'), 'config']);
  const config = JSON.parse(stdout);
  const linked = (platform: string) =>
    Object.keys(config.dependencies)
      .filter(name => config.dependencies[name].platforms[platform])
      .sort();
  expect(linked('android')).toEqual(nativeLibraries);
  expect(linked('ios')).toEqual(pods);
  expect(config.project.android.applicationId).toBe('gr.steka.app');
  expect(config.project.ios.xcodeProject.name).toMatch(/^Steka\./);
});

test('codegen writes the libraries’ bindings for both phones', async () => {
  await runNode([
    inModules('react-native/scripts/generate-codegen-artifacts.js'),
    ...['--path', inApp(), '--targetPlatform', 'all', '--outputPath', folder],
  ]);
  expect(
    globSync('**/*', {cwd: folder}).map(file => path.basename(file)),
  ).toEqual(
    expect.arrayContaining([
      'RNKeychainSpec.h',
      'NativeKeychainManagerSpec.java',
      'RCTAppDependencyProvider.mm',
    ]),
  );
});

test('each patch is for the installed version, and is applied', async () => {
  const patches = readdirSync(inApp('../patches'));
  expect(patches).not.toEqual([]);
  for (const patch of patches) {
    const name = patch.split('+').slice(0, -1).join('/');
    const {version} = JSON.parse(read(inModules(`${name}/package.json`)));
    expect(patch).toBe(`${name.replace('/', '+')}+${version}.patch`);
    // It fails unless the patch could be taken off again.
    await run('git', [
      '-C',
      '..',
      'apply',
      '--check',
      '--reverse',
      `patches/${patch}`,
    ]);
  }
});

test('the projects hold no signing key', () => {
  const keys =
    '{android,android/app,ios,ios/Steka}/*.{keystore,jks,p12,mobileprovision}';
  expect(globSync(keys, {cwd: inApp()})).toEqual([]);
});

describe('Android', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');

  test.each(['settings.gradle', 'build.gradle', 'app/build.gradle'])(
    'each path in %s exists',
    name => {
      const file = inApp('android', name);
      const paths = captures(read(file), /"(\.\.[^"]*)"/g);
      expect(paths).not.toEqual([]);
      expect(
        paths.filter(
          named => !existsSync(path.join(path.dirname(file), named)),
        ),
      ).toEqual([]);
    },
  );

  test('each resource that is named exists', () => {
    const files = globSync(inApp('android/app/src/main/**/*.{xml,png}'));
    const xml = files
      .filter(file => file.endsWith('.xml'))
      .map(read)
      .join();
    const named = [
      ...captures(xml, /[">]@\w+\/(?!abc_)(\w+)/g),
      'ic_notification',
    ];
    const defined = [
      ...files.map(file => path.parse(file).name),
      ...captures(xml, /name="(\w+)"/g),
    ];
    expect(named.filter(name => !defined.includes(name))).toEqual([]);
  });

  test('each permission that a library asks for is either wanted or removed', () => {
    const permission = /<uses-permission[^>]*android:name="([\w.]+)"/g;
    const asked = nativeLibraries
      .flatMap(name =>
        globSync(inModules(`${name}/android/src/main/AndroidManifest*.xml`)),
      )
      .flatMap(file => captures(read(file), permission));
    expect(captures(manifest, permission)).toEqual(
      expect.arrayContaining(asked),
    );
    expect(
      captures(manifest, /permission\.(\w+)" tools:node="remove"/g),
    ).toEqual(expect.arrayContaining(['AD_ID', 'FOREGROUND_SERVICE']));
    expect(manifest).toContain(
      'SCHEDULE_EXACT_ALARM" tools:remove="android:maxSdkVersion" />',
    );
  });

  test('Gradle starts no program that Windows runs only through a shell', () => {
    const scripts = ['settings.gradle', 'app/build.gradle'].map(name =>
      read(`android/${name}`),
    );
    expect(scripts.join().match(/"(npx|npm)"/g)).toBeNull();
  });

  test('the older build language stays on, since notifee’s Gradle plugin is written in it', () => {
    expect(
      read(inModules('@notifee/react-native/android/build.gradle')),
    ).toContain('id "io.invertase.gradle.build"');
    expect(read('android/gradle.properties')).toContain('android.newDsl=false');
  });

  test('every kind of link opens the app', () => {
    expect(captures(manifest, /pathPrefix="\/(\w+)\/"/g)).toEqual(
      Object.values(linkRoots),
    );
    expect(captures(manifest, /scheme="(\w+)"/g)).toEqual(['steka', 'https']);
  });

  test('a release is never signed with the debug key', () => {
    expect(
      captures(read('android/app/build.gradle'), /signingConfig = (.*)/g),
    ).toEqual(['signingConfigs.findByName("release")']);
  });
});

describe('iOS', () => {
  const project = read('ios/Steka.xcodeproj/project.pbxproj');
  const info = read('ios/Steka/Info.plist');

  test('each file in the project exists', () => {
    const paths = captures(project, /path = "?((?:Steka|\.\.)\/[^";]+)/g);
    expect(paths.length).toBeGreaterThan(10);
    expect(paths.filter(named => !existsSync(inApp('ios', named)))).toEqual([]);
  });

  test('the background task is permitted, and finds the bundle running with no scene', () => {
    const listed = (key: string) =>
      captures(
        info,
        new RegExp(`${key}</key>\\s*<array>\\s*<string>(.*)<`, 'g'),
      );
    expect(listed('BGTaskSchedulerPermittedIdentifiers')).toEqual([
      'com.transistorsoft.fetch',
    ]);
    expect(listed('UIBackgroundModes')).toEqual(['fetch']);
    expect(read('ios/Steka/AppDelegate.swift')).toContain(
      '.initializeReactHost(',
    );
    expect(
      read(
        inModules('react-native/Libraries/AppDelegate/RCTRootViewFactory.h'),
      ),
    ).toContain('initializeReactHostWithLaunchOptions:');
  });

  test('the scene tells of its window in words that React Native listens for', () => {
    const scene = read('ios/Steka/SceneDelegate.swift');
    const [name] = captures(scene, /Notification\.Name\("(\w+)"\)/g);
    const [key] = captures(scene, /userInfo: \["(\w+)"/g);
    const source = (file: string) =>
      read(inModules(`react-native/React/${file}`));
    const constants = source('Base/RCTConstants.m');
    expect(constants).toContain(`${name} = @"${name}"`);
    expect(constants).toContain(`${name}TraitCollectionKey = @"${key}"`);
    for (const listener of ['RCTAppearance', 'RCTDeviceInfo']) {
      expect(source(`CoreModules/${listener}.mm`)).toContain(`name:${name}`);
    }
  });

  test('the fonts are copied and declared', () => {
    expect(captures(info, /<string>(.*\.ttf)</g)).toEqual([
      ...fontFiles,
      'Lucide.ttf',
    ]);
    expect(captures(project, /(\S+\.ttf) in Resources \*\/,/g)).toEqual(
      fontFiles,
    );
  });

  test.each([
    ['en', /^[A-Z].*\.$/],
    ['el', /[α-ω]/],
  ])('each permission is explained in %s', (language, wording) => {
    const strings = read(`ios/Steka/${language}.lproj/InfoPlist.strings`);
    expect(captures(strings, /^"(\w+)"/gm)).toEqual(
      captures(info, /<key>(\w+UsageDescription)</g),
    );
    captures(strings, /[=] "(.*)";/g).forEach(text =>
      expect(text).toMatch(wording),
    );
  });
});

describe('the settings', () => {
  test('give the server’s address, its host and the build number', async () => {
    const {stdout} = await runNode(['settings.js'], {
      STEKA_SERVER_URL: 'https://Steka.example:8443/',
      STEKA_BUILD_NUMBER: '12',
    });
    expect(JSON.parse(stdout)).toMatchObject({
      serverUrl: 'https://steka.example:8443',
      linkHost: 'steka.example',
      buildNumber: 12,
    });
  });

  test.each([
    ['STEKA_SERVER_URL', 'steka.example'],
    ['STEKA_SERVER_URL', 'https://steka.example/app'],
    ['STEKA_SENTRY_DSN', 'key'],
    ['STEKA_BUILD_NUMBER', '1.5'],
  ])('refuse %s=%s by name', async (name, value) => {
    await expect(runNode(['settings.js'], {[name]: value})).rejects.toThrow(
      name,
    );
  });

  test('allow a release only for an https server', async () => {
    const check = (address: string) =>
      runNode(['settings.js', '--check-release'], {STEKA_SERVER_URL: address});
    await expect(check('http://steka.example')).rejects.toThrow(
      'needs an https address',
    );
    await expect(check('https://steka.example')).resolves.toEqual({
      stdout: '',
      stderr: '',
    });
  });
});
