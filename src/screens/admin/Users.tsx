import { ROLES, ROLE_LABELS, canGrantRole, canManageUser, type User } from '../../../domain';
import { UserAccess } from '../../components/access/UserAccess';
import { optionsOf } from '../../components/admin/fieldTypes';
import { NameField } from '../../components/admin/NameField';
import { RecordForm, type Form } from '../../components/admin/RecordForm';
import { RecordList } from '../../components/admin/RecordList';
import { Avatar, Badge, Callout, ChoiceChips, Page, TextField } from '../../components/ui';
import { wipeWarning } from '../../hooks/useUserAccess';
import { useApi, useMe, useRecord } from '../../hooks/workspace';
import { useParams } from '../../navigation/params';
import { userProblems } from '../../services/setupChecks';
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
      badge={({ blocked }) => blocked && <Badge label="Blocked" color={colors.error} />}
    />
  );
}

function UserFields({ form }: { form: Form<'user', Values> }) {
  const me = useMe();
  const { values, set, problems, record } = form;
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
  const user = useRecord('user', useParams<'UserForm'>()?.id);
  if (user && !canManageUser(me, { role: user.role ?? 'worker', orgId: user.orgId }))
    return (
      <Page>
        <Callout title={user.name} message="Only a System Administrator can change this user." />
      </Page>
    );
  return (
    <RecordForm
      entity="user"
      blank={BLANK}
      stayAfterCreate
      check={(values, id, records) => userProblems(records, id, values)}
      canDelete={({ id }) => id !== me.id}
      deleteWarning={async ({ id }) => `${await wipeWarning(api, id)} Their name stays in history.`}
    >
      {(form) => <UserFields form={form} />}
    </RecordForm>
  );
}
