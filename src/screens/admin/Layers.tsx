import {
  ATTRIBUTE_TYPES,
  GEOMETRY_TYPES,
  ROLE_LABELS,
  type AttributeDef,
  type AttributeType,
  type Layer,
  type Role,
} from '../../../domain';
import { TYPE_LABELS, optionsOf } from '../../components/admin/fieldTypes';
import { LayerImport } from '../../components/admin/LayerImport';
import { RecordForm, type Problems } from '../../components/admin/RecordForm';
import { RecordList } from '../../components/admin/RecordList';
import { RecordPicker } from '../../components/admin/RecordPicker';
import { Button, ChoiceChips, Section, SwitchRow, Text, TextField } from '../../components/ui';
import { newId } from '../../services/ids';
import { space } from '../../theme';
import { formatCount } from '../../utils/format';

type Values = Pick<Layer, 'name' | 'geometryType' | 'schema' | 'editableRoles'>;

const BLANK: Values = { name: '', geometryType: GEOMETRY_TYPES[0], schema: [], editableRoles: [] };
const SHAPES = GEOMETRY_TYPES.map((value) => ({
  value,
  label: value.charAt(0).toUpperCase() + value.slice(1),
}));
const EDITORS = optionsOf<Role>(['worker', 'dispatcher'], ROLE_LABELS);

const newAttribute = (): AttributeDef => ({
  key: newId(),
  label: '',
  type: 'text',
  required: false,
  directoryId: null,
});

const check = ({ schema }: Values): Problems =>
  Object.fromEntries(
    schema.flatMap(({ type, directoryId }, at) =>
      type === 'choice' && !directoryId ? [[`schema.${at}.directoryId`, 'Choose a directory.']] : [],
    ),
  );

export function Layers() {
  return <RecordList entity="layer" describe={({ schema }) => formatCount(schema.length, 'attribute')} />;
}

export function LayerForm() {
  return (
    <RecordForm
      entity="layer"
      blank={BLANK}
      check={check}
      deleteWarning="All its objects and data tables are deleted with it. A layer that an open task needs stays."
    >
      {({ values, set, problems, record }) => {
        const { schema } = values;
        const change = (key: string, changes: Partial<AttributeDef>) =>
          set({ schema: schema.map((def) => (def.key === key ? { ...def, ...changes } : def)) });
        return (
          <>
            <TextField
              label="Name"
              required
              value={values.name}
              error={problems.name}
              onChangeText={(name) => set({ name })}
            />
            <ChoiceChips
              label="Geometry"
              hint={record && 'It cannot change once the layer has objects.'}
              options={SHAPES}
              value={values.geometryType}
              onChange={(geometryType: Layer['geometryType']) => set({ geometryType })}
            />
            <ChoiceChips
              multiple
              label="Who may edit objects"
              hint="Administrators always may."
              options={EDITORS}
              value={values.editableRoles}
              onChange={(editableRoles: Role[]) => set({ editableRoles })}
            />
            <LayerImport layer={record} />
            {schema.map(({ key, label, type, required, directoryId }, at) => (
              <Section
                key={key}
                title={`Attribute ${at + 1}`}
                gap={space.md}
                action={{
                  label: 'Remove',
                  onPress: () => set({ schema: schema.filter((def) => def.key !== key) }),
                }}
              >
                <TextField
                  label="Label"
                  required
                  value={label}
                  error={problems[`schema.${at}.label`]}
                  onChangeText={(text) => change(key, { label: text })}
                />
                <ChoiceChips
                  label="Type"
                  options={optionsOf<AttributeType>(ATTRIBUTE_TYPES, TYPE_LABELS)}
                  value={type}
                  onChange={(next: AttributeType) => change(key, { type: next, directoryId: null })}
                />
                {type === 'choice' && (
                  <RecordPicker
                    entity="directory"
                    label="Directory"
                    value={directoryId}
                    error={problems[`schema.${at}.directoryId`]}
                    onChange={(id) => change(key, { directoryId: id })}
                  />
                )}
                <SwitchRow
                  label="Required"
                  value={required}
                  onChange={(on) => change(key, { required: on })}
                />
              </Section>
            ))}
            {problems.schema && <Text tone="error">{problems.schema}</Text>}
            <Button
              variant="secondary"
              icon="plus"
              label="Add attribute"
              onPress={() => set({ schema: [...schema, newAttribute()] })}
            />
          </>
        );
      }}
    </RecordForm>
  );
}
