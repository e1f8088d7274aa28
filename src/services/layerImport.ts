import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  IMPORT_BYTES,
  IMPORT_LIMIT_TEXT,
  LIMITS,
  Refusal,
  importReportSchema,
  type ImportOptions,
  type ImportReport,
} from '../../domain';
import type { Api } from './api';

const TIMEOUT_MS = 15 * 60_000;

export type PickedFile = DocumentPickerAsset;

/** Offers every file, since phones know no type for `.geojson`. */
export async function pickFile(): Promise<PickedFile | undefined> {
  return (await getDocumentAsync({ base64: false })).assets?.[0];
}

export const layerNameOf = ({ name }: PickedFile): string =>
  name.replace(/(.)\.[^.]*$/, '$1').slice(0, LIMITS.nameLength);

export async function sendLayerFile(
  api: Api,
  layerId: string,
  asset: PickedFile,
  options: ImportOptions,
  onProgress: (fraction: number) => void,
): Promise<ImportReport> {
  if ((asset.size ?? 0) > IMPORT_BYTES) throw new Refusal('too_large', IMPORT_LIMIT_TEXT);
  let settled = false;
  try {
    return await api.call(importReportSchema, {
      method: 'POST',
      url: `/layers/${layerId}/import`,
      params: options,
      // Only a browser gives `file`.
      data: asset.file ?? (await new File(asset.uri).arrayBuffer()),
      headers: { 'Content-Type': 'application/octet-stream' },
      timeout: TIMEOUT_MS,
      // axios throttles these, so the last can come after the reply.
      onUploadProgress: ({ progress }) => settled || onProgress(progress ?? 0),
    });
  } finally {
    settled = true;
  }
}
