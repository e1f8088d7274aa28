import { StyleSheet, View } from 'react-native';
import { IMPORT_IDS_UNCLEAR, type ImportIds, type ImportReport } from '../../../domain';
import type { ImportState } from '../../hooks/useLayerImport';
import { space } from '../../theme';
import { formatAmount, formatCount } from '../../utils/format';
import { Button, Callout, InfoRow, ProgressBar, Section, Text } from '../ui';

const NAMES_SHOWN = 12;
const listOf = (entries: (string | number)[], count = entries.length) =>
  entries.slice(0, NAMES_SHOWN).join(', ') + (count > Math.min(entries.length, NAMES_SHOWN) ? ', …' : '');

function Report({ report }: { report: ImportReport }) {
  const { loaded, updated, alreadyLoaded, keptEdits, skipped, addedAttributes, ignoredProperties } = report;
  const skips = skipped.reduce((sum, { count }) => sum + count, 0);
  const rows = [
    ['Updated', updated > 0 && formatCount(updated, 'object')],
    ['Loaded before', alreadyLoaded > 0 && formatCount(alreadyLoaded, 'object')],
    ['Kept as edited in the app', keptEdits > 0 && formatCount(keptEdits, 'value')],
    ['New attributes', listOf(addedAttributes)],
    ['Left out, since you removed them', listOf(ignoredProperties)],
  ] as const;
  return (
    <>
      <Callout
        kind={skips > 0 ? 'warning' : 'success'}
        title={`${formatCount(loaded, 'object')} loaded`}
        message={skips > 0 ? `${formatCount(skips, 'feature')} skipped.` : 'Nothing was skipped.'}
      />
      {rows.map(([label, value]) => (value ? <InfoRow key={label} label={label} value={value} /> : null))}
      {skipped.map(({ reason, count, features }) => (
        <View key={reason}>
          <Text variant="label">{`${formatAmount(count)} skipped: ${reason}`}</Text>
          <Text tone="muted">{`No. ${listOf(features, count)} in the file`}</Text>
        </View>
      ))}
    </>
  );
}

interface Props {
  state: ImportState;
  onResend: (ids?: ImportIds) => unknown;
}

export function ImportOutcome({ state, onResend }: Props) {
  return (
    <Section title="File">
      <Text variant="heading">{state.file.name}</Text>
      {state.step === 'sending' && (
        <>
          <ProgressBar value={state.progress} label="File sent" />
          <Text aria-live="polite">{state.progress < 1 ? 'Sending the file…' : 'Loading the features…'}</Text>
        </>
      )}
      {state.step === 'done' && <Report report={state.report} />}
      {state.step === 'cut' && (
        <Callout
          kind="error"
          title="The import did not finish"
          message={`${state.message} Nothing is loaded twice if you try again.`}
          action={{ label: 'Try again', onPress: () => onResend(state.ids) }}
        />
      )}
      {state.step === 'refused' &&
        (state.message.endsWith(IMPORT_IDS_UNCLEAR) ? (
          <>
            <Callout kind="warning" title="Are these the same objects?" message={state.message} />
            <View style={styles.answers}>
              <Button grow variant="secondary" label="Update them" onPress={() => onResend('update')} />
              <Button grow variant="secondary" label="Add as new" onPress={() => onResend('add')} />
            </View>
          </>
        ) : (
          <Callout kind="error" title="The file was not imported" message={state.message} />
        ))}
    </Section>
  );
}

const styles = StyleSheet.create({ answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
