import { ROLES, ROLE_LABELS, canGrantRole, canManageUser, emailKey, type User } from '../../../domain';
import { UserAccess } from '../../components/access/UserAccess';
import { optionsOf } from '../../components/admin/fieldTypes';
import { NameField } from '../../components/admin/NameField';
import { RecordForm, type Form } from '../../components/admin/RecordForm';
import { RecordList } from '../../components/admin/RecordList';
import { Avatar, Badge, Callout, ChoiceChips, TextField } from '../../components/ui';
import { wipeWarning } from '../../hooks/useUserAccess';
import { useApi, useMe } from '../../hooks/workspace';
import type { Records } from '../../services/sync';
import { colors, roleColors } from '../../theme';

type Values = Pick<User, 'name' | 'email' | 'role'>;
const BLANK: Values = { name: '', email: '', role: 'worker' };

const ROLE_HINTS: Record<User['role'], string> = {
  worker: 'Sees and does their own tasks.',
  dispatcher: 'Creates, assigns and follows the organization’s tasks.',
  orgAdmin: 'Dispatches, and manages this organization’s users and setup.',
  admin: 'Has the same rights as an Organization Administrator.',
  sysAdmin: 'Manages every organization and its access.',
};

export function Users() {
  return (
    <RecordList
      entity="user"
      describe={({ role = 'worker', email = '' }) => `${ROLE_LABELS[role]} · ${email}`}
      leading={({ name, role = 'worker', blocked }) => (
        <Avatar name={name} color={blocked ? colors.textMuted : roleColors[role]} />
      )}
      trailing={({ blocked }) => blocked && <Badge label="Blocked" color={colors.error} />}
    />
  );
}

function checkEmail({ email }: Values, id: string, records: Records) {
  const taken = records
    .all('user')
    .some(
      (other) =>
        other.id !== id && !other.deleted && other.email && emailKey(other.email) === emailKey(email),
    );
  return taken ? { email: 'Another user has this email.' } : {};
}

function UserFields({ form }: { form: Form<'user', Values> }) {
  const me = useMe();
  const { values, set, problems, record } = form;
  if (record && !canManageUser(me, record))
    return <Callout title={record.name} message="Only a System Administrator can change this user." />;
  const own = record?.id === me.id;
  const roles = ROLES.filter((role) => (own ? role === me.role : canGrantRole(me, role)));
  return (
    <>
      <NameField form={form} autoCapitalize="words" />
      <TextField
        label="Email"
        required
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        value={values.email}
        error={problems.email}
        onChangeText={(email) => set({ email })}
      />
      <ChoiceChips
        label="Role"
        hint={own ? 'Only another administrator can change your role.' : ROLE_HINTS[values.role]}
        options={optionsOf(roles, ROLE_LABELS)}
        value={values.role}
        onChange={(role: User['role']) => set({ role })}
      />
      {record ? (
        <UserAccess user={record} />
      ) : (
        <Callout message="Once you save, you can create their personal link." />
      )}
    </>
  );
}

export function UserForm() {
  const me = useMe();
  const api = useApi();
  return (
    <RecordForm
      entity="user"
      blank={BLANK}
      stayAfterCreate
      check={checkEmail}
      canDelete={(user) => user.id !== me.id && canManageUser(me, user)}
      deleteWarning={async ({ id }) =>
        `${await wipeWarning(api, id)} Their name stays in history. A user with an open task cannot be deleted.`
      }
    >
      {(form) => <UserFields form={form} />}
    </RecordForm>
  );
}
