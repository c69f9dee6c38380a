import { Component } from 'react';
import { fakeModule, fitPart } from '../phone';

declare module '../phone' {
  interface Phone {
    /** Pull-to-refresh, on the list that appeared last. */
    refresher: { pullDown(): void; isSpinning(): boolean };
  }
}

const mounted: RefreshControl[] = [];

class RefreshControl extends Component<{ refreshing: boolean; onRefresh: () => void }> {
  override componentDidMount(): void {
    mounted.push(this);
  }

  override componentWillUnmount(): void {
    mounted.splice(mounted.indexOf(this), 1);
  }

  override render(): null {
    return null;
  }
}

fitPart('refresher', () => ({
  pullDown: () => mounted.at(-1)!.props.onRefresh(),
  isSpinning: () => mounted.at(-1)!.props.refreshing,
}));

fakeModule('react-native/Libraries/Components/RefreshControl/RefreshControl', { default: RefreshControl });
