import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ROLE_LABELS, canAdminister, isSysAdmin } from '../../../domain';
import { SignOutButton } from '../../components/access/SignOutButton';
import { SECTIONS } from '../../components/admin/sections';
import { WorkingOrg } from '../../components/admin/WorkingOrg';
import { SyncCard } from '../../components/sync/SyncCard';
import { TrackingSwitch } from '../../components/TrackingSwitch';
import { Avatar, Badge, Card, Columns, MenuRow, Page, Text, useWideLayout } from '../../components/ui';
import { useMe, useRecord } from '../../hooks/workspace';
import { roleColors, sizes, space } from '../../theme';

function Personal() {
  const navigation = useNavigation();
  const me = useMe();
  const organization = useRecord('organization', me.orgId);
  return (
    <>
      <Card contentStyle={styles.profile}>
        <Avatar name={me.name} color={roleColors[me.role]} size={56} />
        <View style={styles.words}>
          <Text variant="heading">{me.name}</Text>
          <Badge label={ROLE_LABELS[me.role]} color={roleColors[me.role]} />
          {organization && <Text tone="muted">{organization.name}</Text>}
        </View>
      </Card>
      <SyncCard />
      <View style={styles.menu}>
        <MenuRow
          icon="account-circle-outline"
          title="Profile"
          subtitle="Your details and password"
          onPress={() => navigation.navigate('Profile')}
        />
        <MenuRow
          icon="download"
          title="Offline areas"
          subtitle="Maps for places with no signal"
          onPress={() => navigation.navigate('OfflineAreas')}
        />
        <TrackingSwitch />
      </View>
    </>
  );
}

function Administration() {
  const navigation = useNavigation();
  const me = useMe();
  const sections = Object.values(SECTIONS).filter(({ list }) => list !== 'Organizations' || isSysAdmin(me));
  return (
    <View style={styles.menu}>
      <Text role="heading" aria-level={2} variant="overline" tone="primary">
        Administration
      </Text>
      <WorkingOrg />
      {sections.map(({ list, icon, title, purpose }) => (
        <MenuRow
          key={list}
          icon={icon}
          title={title}
          subtitle={purpose}
          onPress={() => navigation.navigate(list)}
        />
      ))}
    </View>
  );
}

export function SettingsTab() {
  const administers = canAdminister(useMe());
  const spread = useWideLayout() && administers;
  return (
    <Page maxWidth={spread ? sizes.spread : undefined}>
      <Text role="heading" variant="title">
        Settings
      </Text>
      {administers ? (
        <Columns
          first={
            <>
              <Personal />
              {spread && <SignOutButton />}
            </>
          }
          second={<Administration />}
        />
      ) : (
        <Personal />
      )}
      {!spread && <SignOutButton />}
    </Page>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xs },
  menu: { gap: space.sm },
});
