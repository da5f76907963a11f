import {StateScreen} from 'components/Screen/StateScreen';
import {useT} from 'i18n';
import {Component, type ReactNode} from 'react';

interface Props {
  children: ReactNode;
  onError: (error: unknown) => void;
}

function Failure(props: {onRetry: () => void}): ReactNode {
  const t = useT();
  return (
    <StateScreen
      {...props}
      title={t('account.appName')}
      error={t('account.crashed')}
    />
  );
}

/** Shows a way out in place of a part that failed to draw. */
export class ErrorBoundary extends Component<Props, {failed: boolean}> {
  state = {failed: false};

  static getDerivedStateFromError(): {failed: boolean} {
    return {failed: true};
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    return this.state.failed ? (
      <Failure onRetry={() => this.setState({failed: false})} />
    ) : (
      this.props.children
    );
  }
}
