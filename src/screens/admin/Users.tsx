import { ROLES, ROLE_LABELS, canGrantRole, canManageUser, emailKey, type User } from '../../../domain';
import { UserAccess } from '../../components/access/UserAccess';
import { optionsOf } from '../../components/admin/fieldTypes';
import { RecordForm } from '../../components/admin/RecordForm';
import { RecordList } from '../../components/admin/RecordList';
import { Callout, ChoiceChips, TextField } from '../../components/ui';
import { useMe, useRecords } from '../../hooks/workspace';

const BLANK: Pick<User, 'name' | 'email' | 'role'> = { name: '', email: '', role: 'worker' };

export function Users() {
  return (
    <RecordList
      entity="user"
      describe={({ role, email, blocked }) =>
        [blocked && 'Blocked', role && ROLE_LABELS[role], email].filter(Boolean).join(' · ')
      }
    />
  );
}

export function UserForm() {
  const me = useMe();
  const people = useRecords((records) => records.all('user'));
  const holderOf = (email: string, id: string) =>
    people.find(
      (other) =>
        other.id !== id && !other.deleted && other.email && emailKey(other.email) === emailKey(email),
    );
  return (
    <RecordForm
      entity="user"
      blank={BLANK}
      check={({ email }, id) => (holderOf(email, id) ? { email: 'Another user has this email.' } : {})}
      canDelete={(user) => user.id !== me.id && canManageUser(me, user)}
      deleteWarning="They are signed out, and work that they have not sent is lost. Their name stays in history. Reassign their open tasks first."
    >
      {({ values, set, problems, record }) => {
        if (record && !canManageUser(me, record))
          return <Callout title={record.name} message="Only a System Administrator can change this user." />;
        const roles = ROLES.filter((role) =>
          record?.id === me.id ? role === me.role : canGrantRole(me, role),
        );
        return (
          <>
            <TextField
              label="Name"
              required
              autoCapitalize="words"
              value={values.name}
              error={problems.name}
              onChangeText={(name) => set({ name })}
            />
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
              options={optionsOf(roles, ROLE_LABELS)}
              value={values.role}
              onChange={(role: User['role']) => set({ role })}
            />
            {record ? (
              <UserAccess user={record} />
            ) : (
              <Callout message="After saving, open this user to give them their personal link." />
            )}
          </>
        );
      }}
    </RecordForm>
  );
}
