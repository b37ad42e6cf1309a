import { Component, type ContextType, type ReactNode } from 'react';
import { ServicesContext } from '../../../services/ServicesContext';
import { CrashMessage } from './CrashMessage';

interface CrashBoundaryState {
  errorText: string | null;
}

/** Catches render errors, records them and offers a retry. */
export class CrashBoundary extends Component<
  { children: ReactNode },
  CrashBoundaryState
> {
  static contextType = ServicesContext;

  state: CrashBoundaryState = { errorText: null };

  static getDerivedStateFromError(error: unknown): CrashBoundaryState {
    return { errorText: String(error) };
  }

  componentDidCatch(error: unknown): void {
    const services = this.context as ContextType<typeof ServicesContext>;
    services?.crashReporter?.record(error);
  }

  render(): ReactNode {
    const { errorText } = this.state;
    if (errorText === null) return this.props.children;
    return (
      <CrashMessage
        errorText={errorText}
        onRetry={() => this.setState({ errorText: null })}
      />
    );
  }
}
