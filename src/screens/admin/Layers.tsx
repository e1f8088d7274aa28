import { useNavigation } from '@react-navigation/native';
import { GEOMETRY_TYPES, ROLE_LABELS, type GeometryType, type Layer, type Role } from '../../../domain';
import { optionsOf } from '../../components/admin/fieldTypes';
import { LayerAttributes } from '../../components/admin/LayerAttributes';
import { NameField } from '../../components/admin/NameField';
import { RecordForm } from '../../components/admin/RecordForm';
import { RecordList } from '../../components/admin/RecordList';
import { Button, ChoiceChips, Icon, MenuRow } from '../../components/ui';
import { useChildren } from '../../hooks/workspace';
import { useParams } from '../../navigation/params';
import { layerProblems } from '../../services/setupChecks';
import { colors } from '../../theme';
import { formatCount } from '../../utils/format';

type Values = Pick<Layer, 'name' | 'geometryType' | 'schema' | 'editableRoles'>;

const BLANK: Values = { name: '', geometryType: 'point', schema: [], editableRoles: [] };
const SHAPE_LABELS = { point: 'Points', line: 'Lines', polygon: 'Polygons' };
const SHAPE_ICONS = {
  point: 'map-marker-outline',
  line: 'vector-polyline',
  polygon: 'vector-polygon',
} as const;
const SHAPES = optionsOf<GeometryType>(GEOMETRY_TYPES, SHAPE_LABELS);
const EDITORS = optionsOf<Role>(['worker', 'dispatcher'], ROLE_LABELS);

export function Layers() {
  const navigation = useNavigation();
  return (
    <RecordList
      entity="layer"
      describe={({ geometryType, schema }) =>
        `${SHAPE_LABELS[geometryType]} · ${formatCount(schema.length, 'attribute')}`
      }
      leading={({ geometryType }) => (
        <Icon name={SHAPE_ICONS[geometryType]} size={24} color={colors.primary} />
      )}
      header={
        <Button
          variant="secondary"
          icon="file-upload-outline"
          label="New layer from a GeoJSON file"
          onPress={() => navigation.navigate('LayerImport')}
        />
      }
    />
  );
}

export function LayerForm() {
  const navigation = useNavigation();
  const count = useChildren('object', useParams<'LayerForm'>()?.id ?? '').length;
  return (
    <RecordForm
      entity="layer"
      blank={BLANK}
      check={(values, id, records) => layerProblems(records, id, values)}
      deleteWarning={`Its ${count > 0 ? `${formatCount(count, 'object')} and its ` : ''}data tables go with it. This cannot be undone.`}
    >
      {(form) => {
        const { values, set, problems, record } = form;
        return (
          <>
            <NameField form={form} />
            <ChoiceChips
              label="Geometry"
              hint={count > 0 ? 'It cannot change while the layer has objects.' : undefined}
              disabled={count > 0}
              options={SHAPES}
              value={values.geometryType}
              onChange={(geometryType: GeometryType) => set({ geometryType })}
            />
            <ChoiceChips
              multiple
              label="Who may edit objects"
              hint="Administrators always may."
              options={EDITORS}
              value={values.editableRoles}
              onChange={(editableRoles: Role[]) => set({ editableRoles })}
            />
            {record && (
              <MenuRow
                icon="file-upload-outline"
                title="Import GeoJSON file"
                subtitle={`The layer has ${formatCount(count, 'object')}`}
                onPress={() => navigation.navigate('LayerImport', { id: record.id })}
              />
            )}
            <LayerAttributes
              schema={values.schema}
              saved={record?.schema ?? []}
              problems={problems}
              mark={form.mark}
              onChange={(schema) => set({ schema })}
            />
          </>
        );
      }}
    </RecordForm>
  );
}
