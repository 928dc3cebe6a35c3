import { centreOf } from '@tea-grower/domain/boundary';
import Button from '../../components/Button';
import Chips from '../../components/Chips';
import Empty from '../../components/Empty';
import Screen from '../../components/Screen';
import { useT } from '../../i18n';
import { optionsByName, sortByName } from '../../i18n/names';
import { useRecords, useSetting } from '../../redux/hooks';
import Forecast from './Forecast';

const WeatherScreen = ({ navigation }) => {
  const t = useT();
  const { records, loading } = useRecords('lands');
  const [chosenId, choose] = useSetting('weatherLandId');
  const lands = sortByName(records);
  const land = lands.find(({ id }) => id === chosenId) ?? lands[0];
  const options = optionsByName(lands);
  return (
    <Screen
      title={t('weather.weather')}
      band={
        land && (
          <Chips label={t('lands.land')} options={options} value={land.id} onChange={choose} />
        )
      }
    >
      {land ? (
        <Forecast key={land.id} position={centreOf(land)} />
      ) : (
        <Empty loading={loading} icon='weather-partly-rainy' hint={t('weather.noLand')}>
          <Button label={t('lands.add')} onPress={() => navigation.navigate('LandForm')} />
        </Empty>
      )}
    </Screen>
  );
};

export default WeatherScreen;
