import { useState } from 'react';
import { IMPORT_LIMIT_TEXT, type ImportReport, type Layer } from '../../../domain';
import { useApi, useEngine } from '../../hooks/workspace';
import { Unreachable, messageOf } from '../../services/api';
import { pickFile, sendLayerFile } from '../../services/layerImport';
import { localNotifier } from '../../services/notifier';
import { space } from '../../theme';
import { formatCount } from '../../utils/format';
import { Button, Callout, ProgressBar, Section, Text } from '../ui';

type State = { progress?: number; report?: ImportReport; problem?: string };

function linesOf({ alreadyLoaded, skipped, addedAttributes }: ImportReport): string[] {
  const lines = skipped.map(
    ({ reason, count, features }) =>
      `${formatCount(count, 'feature')} skipped (no. ${features.join(', ')}${count > features.length ? ', …' : ''}): ${reason}`,
  );
  if (lines.length === 0) lines.push('Nothing was skipped.');
  if (alreadyLoaded > 0) lines.push(`${formatCount(alreadyLoaded, 'feature')} had been loaded before.`);
  if (addedAttributes.length > 0)
    lines.push(
      `${formatCount(addedAttributes.length, 'attribute')} added from the file. Open the layer again to edit them.`,
    );
  return lines;
}

/** Fills a saved layer from a GeoJSON file. */
export function LayerImport({ layer }: { layer?: Layer }) {
  const api = useApi();
  const engine = useEngine();
  const [{ progress, report, problem }, setState] = useState<State>({});

  async function importFile(layerId: string) {
    try {
      const file = await pickFile();
      if (!file) return;
      setState({ progress: 0 });
      setState({ report: await sendLayerFile(api, layerId, file, (sent) => setState({ progress: sent })) });
      void localNotifier(engine).start();
    } catch (error) {
      const advice =
        error instanceof Unreachable ? ' Choose the file again when online; nothing is loaded twice.' : '';
      setState({ problem: messageOf(error) + advice });
    }
  }

  return (
    <Section title="Import objects" gap={space.md}>
      <Text>
        {layer
          ? `Choose a GeoJSON file in WGS84. Its properties become attributes. ${IMPORT_LIMIT_TEXT}`
          : 'Save the layer, then open it to fill it from a GeoJSON file.'}
      </Text>
      {layer && (
        <Button
          variant="secondary"
          icon="file-upload-outline"
          label="Import GeoJSON file"
          onPress={() => importFile(layer.id)}
        />
      )}
      {progress !== undefined && (
        <>
          <ProgressBar value={progress} label="File sent" />
          <Text>{progress < 1 ? 'Sending the file…' : 'Loading the features…'}</Text>
        </>
      )}
      {problem && <Callout kind="error" title="The import did not finish" message={problem} />}
      {report && (
        <Callout
          kind={report.skipped.length > 0 ? 'warning' : 'success'}
          title={`${formatCount(report.loaded, 'object')} loaded`}
          message={linesOf(report).join('\n')}
        />
      )}
    </Section>
  );
}
