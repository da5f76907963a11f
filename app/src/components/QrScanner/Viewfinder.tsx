import {useEffect, useMemo, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';
import type {ViewfinderProps} from './types';
import {useQrOutput} from './useQrOutput';

export function Viewfinder(props: ViewfinderProps): ReactNode {
  const {onProblem} = props;
  const {hasPermission, requestPermission} = useCameraPermission();
  useEffect(() => {
    if (!hasPermission) {
      requestPermission().then(
        granted => granted || onProblem('denied'),
        () => onProblem('failed'),
      );
    }
  }, [hasPermission, requestPermission, onProblem]);
  return hasPermission && <Preview {...props} />;
}

/** The list of cameras arrives late, and a phone with none looks the same as one still looking. */
const cameraSearch = 5000;

function Preview(props: ViewfinderProps): ReactNode {
  const {onProblem} = props;
  const device = useCameraDevice('back');
  const output = useQrOutput(props);
  const outputs = useMemo(() => [output], [output]);
  useEffect(() => {
    if (!device) {
      const timer = setTimeout(() => onProblem('failed'), cameraSearch);
      return () => clearTimeout(timer);
    }
  }, [device, onProblem]);
  return (
    device && (
      <Camera
        isActive
        device={device}
        outputs={outputs}
        onError={() => onProblem('failed')}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
