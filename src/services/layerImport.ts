import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { IMPORT_BYTES, IMPORT_LIMIT_TEXT, importReportSchema, type ImportReport } from '../../domain';
import type { Api } from './api';

const TIMEOUT_MS = 15 * 60_000;

/** Offers every file, since phones know no type for `.geojson`. */
export async function pickFile(): Promise<DocumentPickerAsset | undefined> {
  return (await getDocumentAsync({ base64: false })).assets?.[0];
}

export async function sendLayerFile(
  api: Api,
  layerId: string,
  asset: DocumentPickerAsset,
  onProgress: (fraction: number) => void,
): Promise<ImportReport> {
  if ((asset.size ?? 0) > IMPORT_BYTES) throw new Error(IMPORT_LIMIT_TEXT);
  return api.call(importReportSchema, {
    method: 'POST',
    url: `/layers/${layerId}/import`,
    // Only a browser gives `file`.
    data: asset.file ?? (await new File(asset.uri).arrayBuffer()),
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
}
