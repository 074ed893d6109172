import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { Button, Column, Divider, IconButton, ListRow, Row, Screen, Text } from '../../ui';
import { ProfileSyncNotice } from '../accounts/entry-points';
import { PaperMenuButton } from '../paper-menu/entry-points';
import { PartyChips } from '../profile/party-chips';
import { PartySummary } from '../profile/party-summary';
import { ProfileBanner } from '../profile/profile-banner';
import { RecentMenus } from './recent-menus';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation(['home', 'profile', 'waiter']);
  const navigation = useAppNavigation();
  return (
    <Screen
      hasHeader={false}
      footer={
        <>
          <Button icon={ScanLine} label={t('scanMenu')} onPress={() => navigation.navigate('Scanner')} />
          <PaperMenuButton />
        </>
      }
    >
      <Column gap="sm">
        <Row>
          <Text role="heading" variant="display" color="primary" style={styles.title}>
            {t('title')}
          </Text>
          <IconButton
            icon={CircleUserRound}
            label={t('profile:title')}
            onPress={() => navigation.navigate('Profile')}
          />
        </Row>
        <Divider isDouble />
      </Column>
      <ProfileBanner />
      <ProfileSyncNotice />
      <PartyChips />
      <PartySummary />
      <View>
        <ListRow
          icon={ConciergeBell}
          title={t('waiter:title')}
          subtitle={t('waiter:summary')}
          onPress={() => navigation.navigate('WaiterCard')}
        />
        <ListRow
          icon={Siren}
          title={t('waiter:emergency.title')}
          subtitle={t('waiter:emergency.summary')}
          onPress={() => navigation.navigate('EmergencyCard')}
        />
      </View>
      <RecentMenus />
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
