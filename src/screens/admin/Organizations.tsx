import type { Organization } from '../../../domain';
import { NameField } from '../../components/admin/NameField';
import { RecordForm } from '../../components/admin/RecordForm';
import { RecordList } from '../../components/admin/RecordList';
import { Badge, PickerField, SwitchRow, toast } from '../../components/ui';
import { useList, useMe, useOrgId } from '../../hooks/workspace';
import { messageOf } from '../../services/api';
import { chooseWorkingOrg } from '../../store/workingOrg';
import { colors } from '../../theme';

const BLANK: Pick<Organization, 'name' | 'accessActive'> = { name: '', accessActive: true };

const workIn = (id: string) =>
  chooseWorkingOrg(id).catch((error: unknown) =>
    toast({ kind: 'error', title: 'Not switched', detail: messageOf(error) }),
  );

export function Organizations() {
  const orgId = useOrgId();
  const options = useList('organization').map(({ id, name }) => ({ value: id, label: name }));
  return (
    <RecordList
      entity="organization"
      describe={({ accessActive }) => (accessActive ? 'Access on' : 'Access off')}
      badge={({ id }) => id === orgId && <Badge label="Current" color={colors.primary} />}
      header={
        <PickerField
          label="Working in"
          hint="Tasks, the map, reports and settings show this organization."
          options={options}
          value={orgId}
          onChange={workIn}
        />
      }
    />
  );
}

export function OrganizationForm() {
  const me = useMe();
  return (
    <RecordForm
      entity="organization"
      blank={BLANK}
      canDelete={({ id }) => id !== me.orgId}
      deleteWarning="This cannot be undone."
    >
      {(form) => (
        <>
          <NameField form={form} />
          <SwitchRow
            label="Access"
            hint="While it is off, its people are locked out. Nothing is deleted, on the server or on their phones."
            value={form.values.accessActive}
            onChange={(accessActive) => form.set({ accessActive })}
          />
        </>
      )}
    </RecordForm>
  );
}
