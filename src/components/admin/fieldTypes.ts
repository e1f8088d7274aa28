import type { FieldType } from '../../../domain';

export const TYPE_LABELS: Record<FieldType, string> = {
  text: 'Text',
  number: 'Number',
  date: 'Date',
  choice: 'Choice',
  dataObjects: 'Data Objects',
};

export const optionsOf = <T extends string>(values: readonly T[], labels: Record<T, string>) =>
  values.map((value) => ({ value, label: labels[value] }));

export const describeField = ({ type, required }: { type: FieldType; required: boolean }): string =>
  `${TYPE_LABELS[type]} · ${required ? 'Required' : 'Optional'}`;
