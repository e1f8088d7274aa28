import { StyleSheet } from 'react-native';
import { TRACKING_HINT, useTrackingChoice } from '../hooks/useTrackingChoice';
import { colors, space } from '../theme';
import { Callout, Card, SwitchRow } from './ui';

export function TrackingSwitch() {
  const { enabled, change, failure, advice, action } = useTrackingChoice();
  return (
    <Card stripe={colors.primary} contentStyle={styles.content}>
      <SwitchRow label="Background tracking" hint={TRACKING_HINT} value={enabled} onChange={change} />
      {failure ? <Callout kind="error" title="Tracking was not changed" message={failure} /> : null}
      {advice ? <Callout kind="warning" message={advice} action={action} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({ content: { gap: space.sm, paddingVertical: space.sm + space.xs } });
