import type { TextInputProps } from 'react-native';
import type { Problems } from '../../services/setupChecks';
import { TextField } from '../ui';

interface Props extends Pick<TextInputProps, 'autoCapitalize'> {
  form: { values: { name: string }; set: (changes: { name: string }) => void; problems: Problems };
}

export function NameField({ form: { values, set, problems }, autoCapitalize }: Props) {
  return (
    <TextField
      label="Name"
      required
      autoCapitalize={autoCapitalize}
      value={values.name}
      error={problems.name}
      onChangeText={(name) => set({ name })}
    />
  );
}
