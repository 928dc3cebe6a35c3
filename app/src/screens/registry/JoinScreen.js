import { useState } from 'react';
import { View } from 'react-native';
import confirm from '../../components/confirm';
import { useGoHome } from '../../components/declared';
import RecordPicker from '../../components/RecordPicker';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import toast from '../../components/toast';
import asProblem from '../../components/asProblem';
import { useT } from '../../i18n';
import { useAccount, useChanges, useRecord } from '../../redux/hooks';
import OwnJoinRequest from './OwnJoinRequest';
import { useOwnRequest } from './useJoinRequests';
import useRegistry from './useRegistry';

const factoryNameOf = ({ factoryName }) => factoryName;

/** A grower's two ways to a centre: a claim code for a book that exists, or asking for a new one. */
const JoinScreen = ({ navigation }) => {
  const t = useT();
  const changes = useChanges();
  const goHome = useGoHome();
  const grower = useRecord('growers', useAccount().growerId);
  const isWaiting = useOwnRequest()?.status === 'pending';
  const { centers } = useRegistry();
  const [isPicking, setPicking] = useState(false);

  const ask = async ({ id, name }) => {
    setPicking(false);
    const agreed = await confirm({
      title: name,
      message: t(grower?.centerId ? 'registry.join.askToMove' : 'registry.join.askMessage'),
      confirmLabel: t('registry.join.send'),
    });
    if (!agreed) return;
    await changes.create('joinRequests', { centerId: id });
    goHome();
  };

  return (
    <Screen title={t('registry.join.title')}>
      <Text>{t('registry.join.keeps')}</Text>
      <OwnJoinRequest />
      <View>
        <Row
          flush
          icon='form-textbox-password'
          title={t('registry.claim.title')}
          subtitle={t('registry.claim.when')}
          onPress={() => navigation.navigate('ClaimBook')}
        />
        {!isWaiting && (
          <Row
            flush
            icon='store-search-outline'
            title={t('registry.join.ask')}
            subtitle={t('registry.join.askWhen')}
            onPress={() => setPicking(true)}
          />
        )}
      </View>
      {isPicking && (
        <RecordPicker
          title={t('registry.join.ask')}
          records={centers.filter(({ id }) => id !== grower?.centerId)}
          subtitleOf={factoryNameOf}
          emptyHint={t('registry.join.noCenters')}
          onPick={(center) =>
            ask(center).catch((error) => toast(t.problem(asProblem(error)), 'error'))
          }
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
};

export default JoinScreen;
