import { useState } from 'react';
import { isFinalAnswer, type ImportIds, type ImportReport } from '../../domain';
import { toast } from '../components/ui';
import { messageOf } from '../services/api';
import { layerNameOf, pickFile, sendLayerFile, type PickedFile } from '../services/layerImport';
import { useApi, useEngine, useOrgId } from './workspace';

export type ImportState = { file: PickedFile; ids?: ImportIds } & (
  | { step: 'sending'; progress: number }
  | { step: 'done'; report: ImportReport }
  | { step: 'refused' | 'cut'; message: string }
);

/** With `newName`, even an empty one, the layer is made from the file if it does not exist. */
export function useLayerImport(layerId: string, newName: string | undefined) {
  const api = useApi();
  const engine = useEngine();
  const orgId = useOrgId();
  const [state, setState] = useState<ImportState>();

  async function send(file: PickedFile, ids?: ImportIds) {
    const onProgress = (progress: number) => setState({ step: 'sending', file, progress });
    const draft = newName === undefined ? {} : { name: newName.trim() || layerNameOf(file), orgId };
    onProgress(0);
    try {
      // The layer, or an edit of it, may still wait in the outbox.
      await engine.push();
      const report = await sendLayerFile(api, layerId, file, { ...draft, ids }, onProgress);
      setState({ step: 'done', file, report });
      void engine.sync({ skipWait: true });
    } catch (error) {
      setState({ step: isFinalAnswer(error) ? 'refused' : 'cut', file, ids, message: messageOf(error) });
    }
  }

  async function chooseFile() {
    const file = await pickFile().catch((error: unknown) =>
      toast({ kind: 'error', title: 'The file could not be opened', detail: messageOf(error) }),
    );
    if (file) await send(file);
  }

  return { state, chooseFile, resend: (ids?: ImportIds) => state && send(state.file, ids) };
}
