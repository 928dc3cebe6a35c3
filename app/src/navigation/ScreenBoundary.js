import { Component } from 'react';
import Button from '../components/Button';
import Empty from '../components/Empty';
import Screen from '../components/Screen';
import { useT } from '../i18n';

const Crashed = ({ onRetry }) => {
  const t = useT();
  return (
    <Screen title={t('common.appName')}>
      <Empty testID='no-content' icon='alert-circle-outline' hint={t('shared.crashed')}>
        <Button variant='outlined' label={t('common.retry')} onPress={onRetry} />
      </Empty>
    </Screen>
  );
};

/** Keeps one screen's fault from closing the app in the middle of a round. */
export default class ScreenBoundary extends Component {
  constructor(props) {
    super(props);
    this.state = { crashed: false };
  }

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    const { crashed } = this.state;
    const { children } = this.props;
    return crashed ? <Crashed onRetry={() => this.setState({ crashed: false })} /> : children;
  }
}
