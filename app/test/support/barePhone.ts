// Starts a release bundle in an empty JavaScript context, over the least that React Native's native side provides.
import {createContext, runInContext} from 'node:vm';
import {leaveOutWhatHermesLacks} from './hermes';

interface View {
  props: {text?: string};
  children: View[];
}

const doNothing = () => {};
const resolves = (value?: unknown) => async () => value;

/** Whatever else is called on it does nothing. */
const lenient = (members: object): object =>
  new Proxy(members, {
    get: (_, name) =>
      name in members ? Reflect.get(members, name) : doNothing,
  });

const withConstants = (constants: object = {}) => ({
  ...constants,
  getConstants: () => constants,
});

const textsOf = ({props, children}: View): string[] => [
  ...(props.text ? [props.text] : []),
  ...children.flatMap(textsOf),
];

function nativeModules(
  language: string,
  faults: string[],
  stored: Map<string, string>,
  calls: string[],
) {
  const screen = {width: 390, height: 800, scale: 2, fontScale: 1};
  const frame = {x: 0, y: 0, ...screen};
  const insets = {top: 24, right: 0, bottom: 16, left: 0};
  const plain = `AccessibilityInfo AccessibilityManager BlobModule DeviceEventManager HeadlessJsTaskSupport ImageLoader
    KeyboardObserver NativeAnimatedModule NativeAnimatedTurboModule NativeDOMCxx NativeIdleCallbacksCxx Networking
    RNCClipboard RNCDatePicker RNCTimePicker RNCGeolocation RNCMaterialDatePicker RNCMaterialTimePicker RNGestureHandlerModule RNHapticFeedback RNSModule RNShare ReactNativeKCKeepAwake
    RNMapsAirModule StatusBarManager WebSocketModule`;
  const modules: Record<string, object> = {
    ...Object.fromEntries(plain.split(/\s+/).map(name => [name, {}])),
    ExceptionsManager: {
      reportException: ({message, stack}: {message: string; stack: object[]}) =>
        faults.push(`${message} ${JSON.stringify(stack.slice(0, 3))}`),
    },
    NativePerformanceCxx: {now: () => performance.now()},
    NativeMicrotasksCxx: {queueMicrotask},
    PlatformConstants: withConstants({
      Version: 36,
      osVersion: '26.0',
      reactNativeVersion: {major: 0, minor: 89, patch: 1},
    }),
    SourceCode: withConstants({scriptURL: 'file:///main.jsbundle'}),
    DeviceInfo: withConstants({Dimensions: {window: screen, screen}}),
    I18nManager: withConstants({isRTL: false}),
    AppState: withConstants({initialAppState: 'active'}),
    Appearance: {getColorScheme: () => 'dark'},
    IntentAndroid: {getInitialURL: resolves(null)},
    LinkingManager: {getInitialURL: resolves(null)},
    NotifeeApiModule: {
      getInitialNotification: resolves(null),
      getNotificationSettings: resolves({authorizationStatus: 0}),
      getTriggerNotificationIds: resolves([]),
    },
    RNAsyncStorage: {
      getValues: async (_: string, keys: string[]) =>
        keys.map(key => ({key, value: stored.get(key) ?? null})),
      setValues: async (_: string, entries: {key: string; value: string}[]) =>
        entries.forEach(({key, value}) => stored.set(key, value)),
      removeValues: resolves(),
    },
    RNBackgroundFetch: {
      configure: async () => calls.push('configure'),
      finish: () => calls.push('finish'),
      stop: resolves(),
    },
    RNCNetInfo: {getCurrentState: resolves({type: 'none', isConnected: false})},
    RNCSafeAreaContext: withConstants({initialWindowMetrics: {frame, insets}}),
    RNDeviceInfo: {appVersion: '1.2.3', buildNumber: '45'},
    RNKeychainManager: {getGenericPasswordForOptions: resolves(false)},
    RNLocalize: {
      getLocales: () => [
        {
          languageCode: language,
          countryCode: 'GR',
          languageTag: `${language}-GR`,
        },
      ],
    },
    RNSentry: {initNativeSdk: resolves(true)},
  };
  return {
    safeArea: {frame, insets},
    modules: Object.fromEntries(
      Object.entries(modules).map(([name, members]) => [
        name,
        lenient({...withConstants(), ...members}),
      ]),
    ),
  };
}

export function startBundle(
  code: string,
  language: string,
  stored: Map<string, string>,
) {
  const faults: string[] = [];
  const calls: string[] = [];
  const callable = new Map<
    string,
    () => {emit(name: string, event: object): void}
  >();
  const {modules, safeArea} = nativeModules(language, faults, stored, calls);
  const timers = new Set<ReturnType<typeof setTimeout>>();
  const timer =
    (
      start: (run: () => void, wait?: number) => ReturnType<typeof setTimeout>,
    ) =>
    (run: () => void, wait?: number) => {
      const started = start(run, wait);
      timers.add(started);
      return Number(started);
    };
  let shown: View[] = [];
  let sendEvent: (target: object, name: string, event: object) => void;

  const cloneOf = (view: View, props: object, children: View[]) => ({
    props: {...view.props, ...props},
    children: [...children],
  });
  const fabric = lenient({
    unstable_DiscreteEventPriority: 1,
    unstable_ContinuousEventPriority: 2,
    unstable_IdleEventPriority: 3,
    registerEventHandler: (handler: typeof sendEvent) => (sendEvent = handler),
    createNode(
      _tag: number,
      name: string,
      _root: number,
      props: object,
      target: object,
    ) {
      if (name === 'RNCSafeAreaProvider') {
        timer(setTimeout)(() => sendEvent(target, 'topInsetsChange', safeArea));
      }
      return {props, children: []};
    },
    cloneNodeWithNewProps: (view: View, props: object) =>
      cloneOf(view, props, view.children),
    cloneNodeWithNewChildren: (view: View) => cloneOf(view, {}, []),
    cloneNodeWithNewChildrenAndProps: (view: View, props: object) =>
      cloneOf(view, props, []),
    appendChild: (parent: View, child: View) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set: View[], child: View) => set.push(child),
    completeRoot: (_root: number, set: View[]) => (shown = set),
  });

  const context = createContext({
    RN$Bridgeless: true,
    RN$registerCallableModule: callable.set.bind(callable),
    RN$LegacyInterop_UIManager_getConstants: () => ({
      BVLinearGradient: {
        NativeProps: {},
        bubblingEventTypes: {},
        directEventTypes: {},
      },
    }),
    __nativeComponentRegistry__hasComponent: () => true,
    nativeModuleProxy: modules,
    nativeFabricUIManager: fabric,
    nativeLoggingHook: doNothing,
    setTimeout: timer(setTimeout),
    setInterval: timer(setInterval),
    requestAnimationFrame: timer(setTimeout),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
    // Hermes has these of its own.
    HermesInternal: {hasPromise: () => true},
    TextEncoder,
    TextDecoder,
    atob,
    btoa,
  });
  leaveOutWhatHermesLacks(runInContext('globalThis', context));
  runInContext(code, context, {filename: 'main.jsbundle'});

  return {
    /** What was thrown, or logged as an error. */
    faults,
    /** To the background task's native side. */
    calls,
    emit: (name: string, event: object) =>
      callable.get('RCTDeviceEventEmitter')!().emit(name, event),
    appRegistry: context.RN$AppRegistry,
    texts: () => shown.flatMap(textsOf),
    stop: () => timers.forEach(clearTimeout),
  };
}
