export type CameraProblem = 'denied' | 'failed';

/** The callbacks keep their identity, so the camera is not restarted by a render. */
export interface ViewfinderProps {
  onCode: (text: string) => void;
  onProblem: (problem: CameraProblem) => void;
}
