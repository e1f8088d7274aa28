import type { Organization } from '../../../domain';
import { RecordForm } from '../../components/admin/RecordForm';
import { RecordList } from '../../components/admin/RecordList';
import { PickerField, SwitchRow, TextField, toast } from '../../components/ui';
import { useList, useOrgId } from '../../hooks/workspace';
import { messageOf } from '../../services/api';
import { chooseWorkingOrg } from '../../store/workingOrg';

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
      header={<PickerField label="Working in" options={options} value={orgId} onChange={workIn} />}
    />
  );
}

export function OrganizationForm() {
  return (
    <RecordForm
      entity="organization"
      blank={BLANK}
      deleteWarning="Only an organization with no users, layers or tasks can be deleted."
    >
      {({ values, set, problems }) => (
        <>
          <TextField
            label="Name"
            required
            value={values.name}
            error={problems.name}
            onChangeText={(name) => set({ name })}
          />
          <SwitchRow
            label="Access"
            hint="While it is off, only System Administrators can sign in."
            value={values.accessActive}
            onChange={(accessActive) => set({ accessActive })}
          />
        </>
      )}
    </RecordForm>
  );
}
