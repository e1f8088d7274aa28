import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IMPORT_LIMIT_TEXT, LIMITS, type Layer } from '../../../domain';
import { ImportOutcome } from '../../components/admin/ImportOutcome';
import { Missing } from '../../components/admin/Missing';
import { Button, Page, Section, Text, TextField } from '../../components/ui';
import { useLayerImport } from '../../hooks/useLayerImport';
import { useRecord } from '../../hooks/workspace';
import { useParams } from '../../navigation/params';
import { newId } from '../../services/ids';

/** Fills the layer that the route's `id` names, or makes a new one from the file. */
export function LayerImport() {
  const id = useParams<'LayerImport'>()?.id;
  const [draftId] = useState(newId);
  const layer = useRecord('layer', id ?? draftId);
  if ((id && !layer) || layer?.deleted) return <Missing entity="layer" deleted={layer?.deleted} />;
  return <ImportForm layerId={id ?? draftId} layer={layer} fresh={!id} />;
}

function ImportForm({ layerId, layer, fresh }: { layerId: string; layer?: Layer; fresh: boolean }) {
  const navigation = useNavigation();
  const [name, setName] = useState('');
  const { state, chooseFile, resend } = useLayerImport(layerId, fresh ? name : undefined);
  const busy = state?.step === 'sending';
  const done = state?.step === 'done';
  return (
    <Page
      actions={
        <>
          <Button
            grow
            variant={done ? 'secondary' : 'primary'}
            icon="file-upload-outline"
            label={done ? 'Add another file' : 'Choose file'}
            busy={busy}
            onPress={chooseFile}
          />
          {done && <Button grow label="Done" onPress={() => navigation.goBack()} />}
        </>
      }
    >
      {layer ? (
        <Text role="heading" aria-level={2} variant="title">
          {layer.name}
        </Text>
      ) : (
        <TextField
          label="Layer name"
          hint="Leave it empty to use the file’s name."
          maxLength={LIMITS.nameLength}
          disabled={busy || done}
          value={name}
          onChangeText={setName}
        />
      )}
      {state && <ImportOutcome state={state} onResend={resend} />}
      <Section title="What to choose">
        <Text>A GeoJSON file in WGS84 (EPSG:4326). Its properties become the layer’s attributes.</Text>
        <Text>
          A feature whose id is already in the layer updates that object. Values that people edited in the app
          stay, and nothing is deleted.
        </Text>
        <Text tone="muted">{`${IMPORT_LIMIT_TEXT} Importing needs a connection.`}</Text>
      </Section>
    </Page>
  );
}
